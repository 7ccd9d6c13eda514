import {DEFAULT_POSITION} from '../device/deviceState';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

/** Returns a peak at a bearing and a distance from the simulated device's default position. */
export function createPeak({name, bearingDeg, distanceM = 10_000, altM = 2500}) {
  const bearing = (bearingDeg * Math.PI) / 180;
  const arcDeg = distanceM / METERS_PER_DEGREE_OF_LATITUDE;
  const lonScale = Math.cos((DEFAULT_POSITION.lat * Math.PI) / 180);
  return {
    id: name,
    name,
    lat: DEFAULT_POSITION.lat + arcDeg * Math.cos(bearing),
    lon: DEFAULT_POSITION.lon + (arcDeg * Math.sin(bearing)) / lonScale,
    altM,
  };
}

/** Returns `count` peaks, spread evenly on a sunflower spiral from 3 km out to `radiusM`. */
export function createPeakField(count, radiusM) {
  return Array.from({length: count}, (_, index) =>
    createPeak({
      name: `Peak ${index}`,
      bearingDeg: index * 137.508,
      distanceM: 3000 + (radiusM - 3000) * Math.sqrt(index / count),
      altM: 1500 + ((index * 7919) % 1500),
    }),
  );
}
