const POINTS_PER_CHUNK = 2000;
const XML_ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};

function escapeXml(text) {
  return text.replace(/[&<>"]/g, character => XML_ESCAPES[character]);
}

/** Keeps every digit, so that a re-import gives the same figures. GPX allows no exponent. */
function formatDecimal(value) {
  const text = String(value);
  return text.includes('e') ? value.toFixed(22) : text;
}

function formatPosition({lat, lon}) {
  // The schema's longitude range excludes 180.
  return `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon === 180 ? -180 : lon)}"`;
}

function formatTime(timeMs) {
  return timeMs === null ? '' : `<time>${new Date(timeMs).toISOString()}</time>`;
}

function formatWaypoint(waypoint) {
  const name = `<name>${escapeXml(waypoint.name)}</name>`;
  const link = waypoint.href ? `<link href="${escapeXml(waypoint.href)}"/>` : '';
  return `<wpt ${formatPosition(waypoint)}>${formatTime(waypoint.timeMs)}${name}${link}</wpt>\n`;
}

function formatTrackPoint(point, previousPoint) {
  const startsSegment = previousPoint && previousPoint.segmentIndex !== point.segmentIndex;
  const segmentBreak = startsSegment ? '</trkseg>\n<trkseg>\n' : '';
  const elevation = point.altM === null ? '' : `<ele>${formatDecimal(point.altM)}</ele>`;
  const content = elevation + formatTime(point.timeMs);
  return `${segmentBreak}<trkpt ${formatPosition(point)}>${content}</trkpt>\n`;
}

/**
 * Writes a GPX 1.1 document in chunks, so that a long track does not block the thread.
 *
 * @param {object} track
 * @param {string} track.name A normalized track name.
 * @param {object[]} track.points
 * @param {{lat: number, lon: number, timeMs: number, name: string, href?: string}[]} track.waypoints
 * @param {(text: string) => Promise<void>|void} appendText
 */
export async function writeGpx({name, points, waypoints}, appendText) {
  const nameElement = `<name>${escapeXml(name)}</name>`;
  await appendText(
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
      '<gpx version="1.1" creator="Kufe" xmlns="http://www.topografix.com/GPX/1/1">\n' +
      `<metadata>${nameElement}</metadata>\n` +
      waypoints.map(formatWaypoint).join('') +
      `<trk>\n${nameElement}\n<trkseg>\n`,
  );
  for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_CHUNK) {
    const lines = points
      .slice(startIndex, startIndex + POINTS_PER_CHUNK)
      .map((point, offset) => formatTrackPoint(point, points[startIndex + offset - 1]));
    await appendText(lines.join(''));
  }
  await appendText('</trkseg>\n</trk>\n</gpx>\n');
}
