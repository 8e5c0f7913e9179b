'worklet';
import { mapQuad, rectangle } from './geometry';
import { accepted, type Pyramid } from './pixels';
import type { Engine, Quad } from './ports';

/** A piece of the picture that has the texture of a code. The outline of bars runs across them from left to right. */
export interface Blob {
  kind: 'bars' | 'matrix';
  outline: Quad;
  /** Grows with the blob's size in cells and with how regular its edges are. */
  score: number;
}

const CELL = 8;
const MEASURES = 5;
const NONE = 0;
const BARS = 1;

const LEAST_BAR_STRENGTH = 0.22;
const LEAST_MATRIX_STRENGTH = 0.3;
/** Shares of the edge strength. Bars agree on the doubled angle; the two directions of a grid only on the quadrupled. */
const LEAST_BAR_AGREEMENT = 0.72;
const MOST_MATRIX_AGREEMENT = 0.55;
const LEAST_GRID_AGREEMENT = 0.22;
/** The cosine of the doubled angle by which a cell may differ from the bars that it joins. */
const LEAST_PARALLEL = 0.75;
const LEAST_CELLS = 9;
const MOST_SAMPLED_CELLS = 300;
const STRAY_SHARE = 0.02;
/** Cells start one pixel in from the edge. */
const CELL_CENTRE = 0.625;

/** Takes the connected cells of one kind out of `kinds`, and sums their two angle measures. */
function flood(
  kinds: Uint8Array,
  cells: Float32Array,
  columns: number,
  seed: number,
): { members: number[]; cos: number; sin: number } {
  const kind = kinds[seed];
  const measure = kind === BARS ? 1 : 3;
  const steps = [-columns, columns, -1, 1];
  const members = [seed];
  let cos = 0;
  let sin = 0;
  kinds[seed] = NONE;
  for (let next = 0; next < members.length; next++) {
    const cell = members[next];
    cos += cells[cell * MEASURES + measure];
    sin += cells[cell * MEASURES + measure + 1];
    for (let way = 0; way < 4; way++) {
      const near = cell + steps[way];
      // A step to the left from the first column, or to the right into it, would wrap round.
      if (kinds[near] !== kind || (way > 1 && (way === 2 ? cell : near) % columns === 0)) continue;
      const at = near * MEASURES;
      if (
        kind === BARS &&
        cos * cells[at + 1] + sin * cells[at + 2] < LEAST_PARALLEL * cells[at] * Math.sqrt(cos * cos + sin * sin)
      )
        continue;
      kinds[near] = NONE;
      members.push(near);
    }
  }
  return { members, cos, sin };
}

/** The rectangle at this angle that holds the cells, less a few strays, in cells. */
function enclose(members: number[], columns: number, angle: number): Quad {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const count = Math.min(members.length, MOST_SAMPLED_CELLS);
  const along = new Float32Array(count);
  const across = new Float32Array(count);
  for (let index = 0; index < count; index++) {
    const cell = members[((index * members.length) / count) | 0];
    const x = (cell % columns) + CELL_CENTRE;
    const y = ((cell / columns) | 0) + CELL_CENTRE;
    along[index] = x * cos + y * sin;
    across[index] = y * cos - x * sin;
  }
  along.sort();
  across.sort();
  const first = Math.floor(count * STRAY_SHARE);
  const last = count - 1 - first;
  const box = rectangle(along[first] - 0.5, across[first] - 0.5, along[last] + 0.5, across[last] + 0.5);
  return mapQuad(box, ({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));
}

/** The blobs of one level, in picture coordinates. */
export function locate({ kernels }: Engine, pyramid: Pyramid, level: number): Blob[] {
  const { pixels, width, height, stride } = pyramid[level];
  const columns = Math.floor((width - 2) / CELL);
  const count = columns * Math.floor((height - 2) / CELL);
  if (columns < 1 || count < LEAST_CELLS) return [];
  const cells = new Float32Array(2 * MEASURES * count);
  accepted(kernels.measureCells(pixels, width, height, stride, cells.buffer));
  const kinds = new Uint8Array(count);
  const limits = new Float32Array([
    LEAST_BAR_STRENGTH,
    LEAST_BAR_AGREEMENT,
    LEAST_MATRIX_STRENGTH,
    MOST_MATRIX_AGREEMENT,
    LEAST_GRID_AGREEMENT,
  ]);
  accepted(kernels.markCells(cells.buffer, limits.buffer, kinds.buffer));
  const scale = CELL << level;
  const blobs: Blob[] = [];
  for (let seed = 0; seed < count; seed++) {
    if (kinds[seed] === NONE) continue;
    const isBars = kinds[seed] === BARS;
    const { members, cos, sin } = flood(kinds, cells, columns, seed);
    if (members.length < LEAST_CELLS) continue;
    const box = enclose(members, columns, Math.atan2(sin, cos) / (isBars ? 2 : 4));
    const long = Math.hypot(box[1].x - box[0].x, box[1].y - box[0].y);
    const high = Math.hypot(box[3].x - box[0].x, box[3].y - box[0].y);
    // A lone edge is a thin sliver of bars, and a line of text is a thin sliver of matrix.
    if (isBars ? long < 5 || high > 3 * long : Math.min(long, high) < Math.max(3, Math.max(long, high) / 8)) continue;
    const regularity = Math.hypot(cos, sin) / members.length;
    const score = regularity * Math.sqrt(Math.min(members.length, 200)) * Math.min(1, members.length / (long * high));
    blobs.push({
      kind: isBars ? 'bars' : 'matrix',
      outline: mapQuad(box, ({ x, y }) => ({ x: x * scale, y: y * scale })),
      score,
    });
  }
  return blobs;
}
