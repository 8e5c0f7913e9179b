import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabRoutes } from '../features/routes';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { colour, column, radius, space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Scan: ScanLine,
  Create: QrCode,
  History: Clock,
  Settings: SlidersHorizontal,
};

/** The stock bar is 49 pt tall, less than our least control. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const selected = index === state.index;
          const label = t(`common.tab.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              label={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <Icon icon={ICONS[name]} tone={selected ? 'onFill' : 'muted'} />
              </View>
              <Text variant="tab" tone={selected ? 'text' : 'muted'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colour.ground, borderTopWidth: 1, borderTopColor: colour.surface },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.s },
  pill: { paddingHorizontal: space.l, paddingVertical: space.xs, borderRadius: radius.s, overflow: 'hidden' },
  selected: { backgroundColor: colour.accent },
});
