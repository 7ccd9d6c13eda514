/** Limits `value` to the closed interval from `min` to `max`. */
export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}
