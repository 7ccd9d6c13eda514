const formatTime = timeMs => (timeMs === null ? null : new Date(timeMs).toISOString());

/** Returns the fields that the inspection scripts print for a `name` and a `summarizeTrack`. */
export function createTrackReport(outcome, track) {
  return {
    outcome,
    name: track.name,
    pointCount: track.pointCount,
    segmentCount: track.segmentCount,
    distanceM: track.distanceM,
    ascentM: track.ascentM,
    descentM: track.descentM,
    movingTimeS: track.movingTimeS,
    minAltM: track.minAltM,
    maxAltM: track.maxAltM,
    startedAt: formatTime(track.startedAtMs),
    endedAt: formatTime(track.endedAtMs),
    rideCount: track.rideCount,
    liftCount: track.liftCount,
  };
}
