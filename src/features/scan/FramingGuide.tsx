import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colour } from '../../ui/theme';

const CORNERS =
  'M3 24V13A10 10 0 0 1 13 3H24 M76 3H87A10 10 0 0 1 97 13V24 M97 76V87A10 10 0 0 1 87 97H76 M24 97H13A10 10 0 0 1 3 87V76';

const BREATHING = {
  animationName: { to: { transform: [{ scale: 0.95 }] } },
  animationDuration: 1400,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

/** A hint only: the whole frame is searched. The dark edge keeps it visible on white paper. */
export function FramingGuide({ looking }: { looking: boolean }): ReactElement {
  const still = useReducedMotion();
  return (
    <Animated.View aria-hidden style={[styles.guide, looking && !still && BREATHING]}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%" fill="none" strokeLinecap="round">
        <Path d={CORNERS} stroke={colour.ground} strokeWidth={3.4} />
        <Path d={CORNERS} stroke={colour.accent} strokeWidth={2.2} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, width: '72%', maxWidth: 320, maxHeight: 320, pointerEvents: 'none' },
});
