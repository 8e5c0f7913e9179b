import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { TOUCH } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What the screen reader says. No control can be made without it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: large enough for a thumb, labelled, and visibly pressed. */
export function Touchable({ label, style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { transform: [{ scale: 0.96 }] },
});
