import { sumBy } from './sumBy';

/**
 * Returns one progress callback for each of the consecutive steps whose relative costs are
 * `weights`. Each takes its step's fraction and passes the overall one to the optional `onProgress`.
 */
export function splitProgress(onProgress, weights) {
  const sumWeights = (stepCount) => sumBy(weights.slice(0, stepCount), (weight) => weight);
  return weights.map(
    (weight, index) => (fraction) =>
      onProgress?.((sumWeights(index) + fraction * weight) / sumWeights(weights.length)),
  );
}
