// Five decimals are about one metre. Dispatch systems and map apps expect a decimal point and the
// letters N, S, E and W in every language. German "O" (east) means west in French and Italian.
const COORDINATE_DIGIT_COUNT = 5;

function formatCoordinate(valueDeg, hemisphere) {
  return `${Math.abs(valueDeg).toFixed(COORDINATE_DIGIT_COUNT)}° ${hemisphere}`;
}

/** Returns the texts that describe `fix` and the `nearestRun` (which may be null) to a rescuer. */
export function describePosition(fix, nearestRun, t, {formatDistance, formatMeters}) {
  return {
    latitude: formatCoordinate(fix.lat, fix.lat >= 0 ? 'N' : 'S'),
    longitude: formatCoordinate(fix.lon, fix.lon >= 0 ? 'E' : 'W'),
    accuracy: `±${formatMeters(fix.accuracyM)}`,
    altitude: fix.altM === null ? t('common.unknown') : formatMeters(fix.altM),
    nearestRun:
      nearestRun &&
      t('tools.emergency.nearestRunValue', {
        name: nearestRun.run.name,
        place: nearestRun.run.place,
        distance: formatDistance(nearestRun.distanceM),
      }),
  };
}

/** Returns the message that "Share position" hands to another app. */
export function composePositionMessage(fix, nearestRun, t, formatters) {
  const description = describePosition(fix, nearestRun, t, formatters);
  const time = `${formatters.formatDate(fix.timestampMs)}, ${formatters.formatTime(fix.timestampMs)}`;
  const lines = [
    t('tools.emergency.message', {...description, time}),
    `${t('tools.altitude')}: ${description.altitude}`,
    nearestRun && `${t('tools.emergency.nearestRun')}: ${description.nearestRun}`,
    `geo:${[fix.lat, fix.lon].map(valueDeg => valueDeg.toFixed(COORDINATE_DIGIT_COUNT)).join(',')}`,
  ];
  return lines.filter(Boolean).join('\n');
}
