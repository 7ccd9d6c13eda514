import {findText, getAttributes, getUnparsedContent, parseContent} from './xmlNodes';

// Devices without a clock or an altitude write placeholders outside these ranges.
const MIN_TIME_MS = Date.UTC(1990, 0, 1);
const MAX_TIME_MS = Date.UTC(2100, 0, 1);
const MIN_ALTITUDE_M = -999;
const MAX_ALTITUDE_M = 9998;

const STANDARD_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const DATE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d{1,3})?)?)\d* ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
const LEADING_FIELDS = /^\s*(?:<ele>([^<&]*)<\/ele>\s*)?(?:<time>([^<&]*)<\/time>)?/;
const FIELD_TAG = /<(?:ele|time)[\s>]/;
const MAX_PLAIN_CONTENT_LENGTH = 2000;

/** Returns null unless `text` is a number in the range. Some exporters write a decimal comma. */
function parseNumber(text, min, max) {
  let value = Number(text);
  // Blank text also gives 0.
  if (!value) {
    value = text?.trim() ? Number(text.replace(',', '.')) : NaN;
  }
  return value >= min && value <= max ? value : null;
}

/** Returns `text` in the one format that `Date.parse` must support. No offset means UTC in GPX. */
function normalizeTime(text) {
  const match = DATE_TIME.exec(text.trim());
  if (match === null) {
    return '';
  }
  const [, date, time, offsetHours, offsetMinutes = '00'] = match;
  return `${date}T${time}${offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z'}`;
}

function parseTimeMs(text = '') {
  const timeMs = Date.parse(STANDARD_TIME.test(text) ? text : normalizeTime(text));
  return timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS ? timeMs : null;
}

/** Nearly every point begins with plain `ele` and `time` elements. The rest go to the parser. */
function readFields(content) {
  const match = LEADING_FIELDS.exec(content);
  const rest = content.slice(match[0].length);
  const isPlain = rest === '' || (rest.length <= MAX_PLAIN_CONTENT_LENGTH && !FIELD_TAG.test(rest));
  if (isPlain) {
    return {ele: match[1], time: match[2]};
  }
  const nodes = parseContent(content);
  return {ele: findText(nodes, 'ele'), time: findText(nodes, 'time')};
}

/**
 * Reads a `trkpt` or `rtept` element whose content is unparsed.
 *
 * @returns {import('../tracks/trackStats').TrackPoint|null} Null if the element has no valid position.
 */
export function readGpxPoint(element, tagName) {
  const attributes = getAttributes(element);
  const lat = parseNumber(attributes.lat, -90, 90);
  const lon = parseNumber(attributes.lon, -180, 180);
  if (lat === null || lon === null) {
    return null;
  }
  const {ele, time} = readFields(getUnparsedContent(element[tagName]));
  return {
    lat,
    lon,
    altM: parseNumber(ele, MIN_ALTITUDE_M, MAX_ALTITUDE_M),
    accuracyM: null,
    timeMs: parseTimeMs(time),
    segmentIndex: 0,
  };
}
