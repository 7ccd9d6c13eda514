/** Returns the color of each activity of a track, on the map and in charts. */
export function getActivityColors(colors) {
  return {
    ride: colors.runLine,
    walk: colors.accentText,
    lift: colors.success,
    rest: colors.textSecondary,
    unknown: colors.accentText,
  };
}
