import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Emblem } from './Emblem';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  icon: LucideIcon;
  title: string;
  text?: string;
}

/** Fills the room where content would be, and says why there is none. */
export function EmptyState({ icon, title, text }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Emblem icon={icon} />
      <Text variant="title" centred style={styles.title}>
        {title}
      </Text>
      {text && (
        <Text tone="muted" centred>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.s, paddingHorizontal: space.s, paddingVertical: space.xl },
  title: { marginTop: space.l },
});
