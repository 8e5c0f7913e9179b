import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colour, radius, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** A row of small actions of equal rank. It wraps before a label is cut. */
export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

interface TileProps extends TouchableProps {
  icon: LucideIcon;
  /** Fills the tile, for an action that is switched on. */
  lit?: boolean;
}

export function Tile({ icon, lit, ...rest }: TileProps): ReactElement {
  return (
    <Touchable style={[styles.tile, lit && styles.lit]} {...rest}>
      <Icon icon={icon} tone={lit ? 'onFill' : rest.disabled ? 'muted' : 'accent'} />
      <Text variant="smallStrong" tone={lit ? 'onFill' : rest.disabled ? 'muted' : 'text'} centred>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.s,
    borderRadius: radius.m,
    backgroundColor: colour.surface,
  },
  lit: { backgroundColor: colour.accent },
});
