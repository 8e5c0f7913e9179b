import { useRef, type DOMAttributes, type TouchEvent } from 'react';

/** Asks the lens for a setting. Most webcams have none of them, which is no fault. */
export function constrain(track: MediaStreamTrack | undefined, setting: object): void {
  track?.applyConstraints({ ...track.getConstraints(), advanced: [setting] }).catch(() => undefined);
}

const spread = ({ touches }: TouchEvent): number =>
  Math.hypot(touches[0].clientX - touches[1].clientX, touches[0].clientY - touches[1].clientY);

/** Pinch to zoom and tap to focus. */
export function useLensGestures(track?: MediaStreamTrack): DOMAttributes<HTMLVideoElement> {
  const zoomPerPixel = useRef(0);
  return {
    onTouchStart(event) {
      const { zoom = 1 } = (track?.getSettings() ?? {}) as { zoom?: number };
      if (event.touches.length === 2) zoomPerPixel.current = zoom / spread(event);
    },
    onTouchMove: event =>
      event.touches.length === 2 && constrain(track, { zoom: zoomPerPixel.current * spread(event) }),
    onClick({ nativeEvent: { offsetX, offsetY }, currentTarget: { clientWidth, clientHeight } }) {
      constrain(track, { pointsOfInterest: [{ x: offsetX / clientWidth, y: offsetY / clientHeight }] });
    },
  };
}
