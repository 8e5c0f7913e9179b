import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colour, radius, space } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** One choice of a few. It wraps, since five segments of our size do not fit a small phone. */
export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option.value === value;
        const tone = chosen ? 'accent' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon icon={option.icon} tone={tone} size={20} />}
            <Text variant="smallStrong" tone={tone} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colour.surface, borderRadius: radius.m },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.xs,
    borderRadius: radius.m,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colour.accent, backgroundColor: colour.ground },
});
