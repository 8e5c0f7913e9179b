import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { device } from '../platform/device';

/** Moves keyboard and screen reader focus to the view when it appears, and back when it goes. */
export function useFocusOnShow(): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => (ref.current ? device.moveFocus(ref.current) : undefined), []);
  return ref;
}
