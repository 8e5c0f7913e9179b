'worklet';
import { accepted } from '../pixels';
import type { Engine, GreyImage, Point } from '../ports';

/** One of the three large squares in a QR code's corners, in picture coordinates. */
export interface Finder extends Point {
  /** The length of a module. */
  unit: number;
  polarity: number;
  /** How many scanlines crossed it. */
  crossings: number;
}

const MOST_CROSSINGS = 6000;

/** Adds the finders of one equalised level to `finders`, merging those that are there already. */
export function addFinders(
  { kernels }: Engine,
  { pixels, width, height, stride }: GreyImage,
  level: number,
  finders: Finder[],
): void {
  const crossings = new Float32Array(1 + 4 * MOST_CROSSINGS);
  accepted(kernels.findFinders(pixels, width, height, stride, crossings.buffer));
  const scale = 1 << level;
  for (let at = 1; at < 1 + 4 * crossings[0]; at += 4) {
    const x = crossings[at] * scale;
    const y = crossings[at + 1] * scale;
    const unit = crossings[at + 2] * scale;
    const polarity = crossings[at + 3];
    let index = finders.length - 1;
    while (
      index >= 0 &&
      (Math.abs(finders[index].y - y) > 1.5 * unit ||
        Math.abs(finders[index].x - x) > 1.5 * unit ||
        finders[index].polarity !== polarity)
    )
      index--;
    if (index < 0) {
      finders.push({ x, y, unit, polarity, crossings: 1 });
    } else {
      const known = finders[index];
      const share = 1 / ++known.crossings;
      known.x += (x - known.x) * share;
      known.y += (y - known.y) * share;
      known.unit += (unit - known.unit) * share;
    }
  }
}
