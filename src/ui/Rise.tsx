import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const RISING = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 24 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

/** How sheets, dialogs and messages arrive. */
export function Rise({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const still = useReducedMotion();
  return <Animated.View style={[style, !still && RISING]}>{children}</Animated.View>;
}
