import { TREE_DEPTH, type Tree } from '../../src/domain/link/model/format';
import type { Example } from './examples.mts';
import { sigmoid } from './tables.mts';

const TREES = 70;
const SHRINKAGE = 0.15;
const RIDGE = 20;
const BINS = 64;

const rounded = (value: number): number => Number(value.toFixed(3));

/** A feature's candidate thresholds, and each example's place among them. */
function binned(values: number[]): { cuts: number[]; bins: Uint8Array } {
  const sorted = Float64Array.from(values).sort();
  const quantiles = Array.from({ length: BINS - 1 }, (_, at) =>
    rounded(sorted[Math.floor(((at + 1) * sorted.length) / BINS)]),
  );
  const cuts = [...new Set(quantiles)];
  return { cuts, bins: Uint8Array.from(values, value => cuts.filter(cut => value > cut).length) };
}

function sumBy(size: number, slotOf: (row: number) => number, values: Float64Array): Float64Array {
  const sums = new Float64Array(size);
  for (let row = 0; row < values.length; row++) sums[slotOf(row)] += values[row];
  return sums;
}

/** The bin after which splitting one node's histogram lowers the loss most. */
function bestCut(slopes: Float64Array, curves: Float64Array, cutCount: number): { bin: number; gain: number } {
  const [slope, curve] = [slopes, curves].map(sums => sums.reduce((a, b) => a + b));
  let best = { bin: 0, gain: -Infinity };
  let [leftSlope, leftCurve] = [0, 0];
  for (let bin = 0; bin < cutCount; bin++) {
    leftSlope += slopes[bin];
    leftCurve += curves[bin];
    const gain = leftSlope ** 2 / (leftCurve + RIDGE) + (slope - leftSlope) ** 2 / (curve - leftCurve + RIDGE);
    if (gain > best.gain) best = { bin, gain };
  }
  return best;
}

/** Gradient-boosted trees for the logistic loss. `rows[i]` holds the features of `examples[i]`. */
export function fitTrees(examples: Example[], rows: number[][]): Tree[] {
  const columns = rows[0].map((_, feature) => binned(rows.map(row => row[feature])));
  const scores = new Float64Array(rows.length);

  return Array.from({ length: TREES }, () => {
    const slopes = scores.map((score, row) => (sigmoid(score) - examples[row].label) * examples[row].weight);
    const curves = scores.map((score, row) => sigmoid(score) * sigmoid(-score) * examples[row].weight);
    const tree: Tree = { features: [], thresholds: [], leaves: [] };
    const nodes = new Uint8Array(rows.length);

    for (let width = 1; width < 1 << TREE_DEPTH; width *= 2) {
      const splits = Array.from({ length: width }, () => ({ feature: 0, bin: 0, gain: -Infinity }));
      columns.forEach(({ cuts, bins }, feature) => {
        const histograms = [slopes, curves].map(values =>
          sumBy(width * BINS, row => nodes[row] * BINS + bins[row], values),
        );
        for (let node = 0; node < width; node++) {
          const [nodeSlopes, nodeCurves] = histograms.map(sums => sums.subarray(node * BINS, (node + 1) * BINS));
          const cut = bestCut(nodeSlopes, nodeCurves, cuts.length);
          if (cut.gain > splits[node].gain) splits[node] = { feature, ...cut };
        }
      });
      tree.features.push(...splits.map(({ feature }) => feature));
      tree.thresholds.push(...splits.map(({ feature, bin }) => columns[feature].cuts[bin]));
      nodes.forEach(
        (node, row) => (nodes[row] = 2 * node + Number(columns[splits[node].feature].bins[row] > splits[node].bin)),
      );
    }

    const [leafSlopes, leafCurves] = [slopes, curves].map(values => sumBy(1 << TREE_DEPTH, row => nodes[row], values));
    tree.leaves = Array.from(leafSlopes, (slope, leaf) => rounded((-SHRINKAGE * slope) / (leafCurves[leaf] + RIDGE)));
    nodes.forEach((leaf, row) => (scores[row] += tree.leaves[leaf]));
    return tree;
  });
}
