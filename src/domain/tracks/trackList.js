import {sumField} from './trackIntervals';

// Months are counted from 0, as in `Date`.
const JULY = 6;
const FIRST_WINTER_MONTH = 9;
const LAST_WINTER_MONTH = 3;

/** Returns the time by which a track is listed: its start or, without times, its import. */
export function getTrackDateMs(track) {
  return track.startedAtMs ?? track.createdAtMs;
}

/** Returns the year in which the track's winter began, or null if it belongs to no winter. */
function getWinterYear({source, startedAtMs}) {
  if (startedAtMs === null) {
    return null;
  }
  const date = new Date(startedAtMs);
  const month = date.getMonth();
  // An imported summer tour is not sledding, whatever its descents look like.
  if (source === 'imported' && month > LAST_WINTER_MONTH && month < FIRST_WINTER_MONTH) {
    return null;
  }
  return date.getFullYear() - (month < JULY ? 1 : 0);
}

function createWinterItem(tracks, year) {
  const winterTracks = tracks.filter(track => getWinterYear(track) === year);
  return {
    type: 'winter',
    key: `winter-${year}`,
    year,
    trackCount: winterTracks.length,
    rideCount: sumField(winterTracks, 'rideCount'),
    rideDistanceM: sumField(winterTracks, 'rideDistanceM'),
    rideDropM: sumField(winterTracks, 'rideDropM'),
  };
}

/**
 * Arranges tracks, newest first, as list items of the types 'winter', 'month' and 'track'. The
 * totals of the latest winter come first, and those of each earlier winter before its tracks.
 */
export function buildTrackListItems(tracks) {
  let winterYear = tracks.map(getWinterYear).find(year => year !== null);
  let monthKey = null;
  const items = winterYear === undefined ? [] : [createWinterItem(tracks, winterYear)];

  for (const track of tracks) {
    const trackWinterYear = getWinterYear(track) ?? winterYear;
    if (trackWinterYear !== winterYear) {
      winterYear = trackWinterYear;
      items.push(createWinterItem(tracks, winterYear));
    }
    const date = new Date(getTrackDateMs(track));
    const trackMonthKey = `month-${date.getFullYear()}-${date.getMonth()}`;
    if (trackMonthKey !== monthKey) {
      monthKey = trackMonthKey;
      items.push({type: 'month', key: monthKey, date});
    }
    items.push({type: 'track', key: track.id, track});
  }
  return items;
}
