import {useFormatters} from '../../hooks/useFormatters';

/** Returns a function that formats a sighting's altitude and distance as "2,717 m · 16 km". */
export function useSightingFormatter() {
  const {formatDistance, formatMeters} = useFormatters();
  return ({peak, distanceM}) => `${formatMeters(peak.altM)} · ${formatDistance(distanceM)}`;
}
