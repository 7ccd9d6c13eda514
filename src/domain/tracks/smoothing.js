/** Returns the weight of a new sample in an exponential average whose decay constant is `scale`. */
export function computeSmoothingWeight(step, scale) {
  return 1 - Math.exp(-step / scale);
}
