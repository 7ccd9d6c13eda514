import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {de} from 'date-fns/locale/de';
import {enGB} from 'date-fns/locale/en-GB';

const UNKNOWN_FIGURE = '–';
const NO_BREAK_SPACE = '\u00A0';

const DATE_LOCALES = {en: enGB, de};
const DATE_PATTERNS = {
  en: {day: 'EEE d MMM', full: 'EEE d MMM yyyy', month: 'LLLL', monthAndYear: 'LLLL yyyy'},
  de: {day: 'EEE, d. MMM', full: 'EEE, d. MMM yyyy', month: 'LLLL', monthAndYear: 'LLLL yyyy'},
};

const formattersByLanguage = new Map();

/** Returns the formatters of a supported language. Each formats `null` as a dash. */
export function getFormatters(language) {
  if (!formattersByLanguage.has(language)) {
    formattersByLanguage.set(language, createFormatters(language));
  }
  return formattersByLanguage.get(language);
}

function acceptNull(formatValue) {
  return (value, ...options) => (value === null ? UNKNOWN_FIGURE : formatValue(value, ...options));
}

function appendUnit(text, unit) {
  return `${text}${NO_BREAK_SPACE}${unit}`;
}

function splitMinutes(durationMin) {
  const roundedMin = Math.round(durationMin);
  return {hours: Math.floor(roundedMin / 60), minutes: roundedMin % 60};
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

function createFormatters(language) {
  const locale = DATE_LOCALES[language];
  const numberFormats = [];

  function formatNumber(value, digitCount = 0) {
    numberFormats[digitCount] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** digitCount;
    return numberFormats[digitCount].format(roundsToZero ? 0 : value);
  }

  function formatDistance(distanceM) {
    if (distanceM < 995) {
      return appendUnit(formatNumber(Math.round(distanceM / 10) * 10), 'm');
    }
    return appendUnit(formatNumber(distanceM / 1000, distanceM < 9950 ? 1 : 0), 'km');
  }

  function formatDuration(durationMin) {
    const {hours, minutes} = splitMinutes(durationMin);
    if (hours === 0) {
      return appendUnit(minutes, 'min');
    }
    const hoursLabel = appendUnit(hours, 'h');
    return minutes === 0 ? hoursLabel : `${hoursLabel}${NO_BREAK_SPACE}${padTwoDigits(minutes)}`;
  }

  function formatHours(durationMin) {
    const {hours, minutes} = splitMinutes(durationMin);
    return `${hours}:${padTwoDigits(minutes)}`;
  }

  function formatBytes(sizeBytes) {
    return sizeBytes < 100_000
      ? appendUnit(formatNumber(sizeBytes / 1000), 'kB')
      : appendUnit(formatNumber(sizeBytes / 1_000_000, 1), 'MB');
  }

  return {
    /** "1,598"; the second argument is the number of decimals. */
    formatNumber: acceptNull(formatNumber),
    /** "5.3", without a unit. */
    formatKilometers: acceptNull((distanceM, digitCount = 1) =>
      formatNumber(distanceM / 1000, digitCount),
    ),
    /** "1,598 m" */
    formatMeters: acceptNull(valueM => appendUnit(formatNumber(valueM), 'm')),
    /** "450 m", "8.6 km" or "12 km" */
    formatDistance: acceptNull(formatDistance),
    /** "45 min" or "1 h 20" */
    formatDuration: acceptNull(formatDuration),
    /** "1:20" */
    formatHours: acceptNull(formatHours),
    /** "2.4 MB" */
    formatBytes: acceptNull(formatBytes),
    /** "16:43" */
    formatTime: acceptNull(date => format(date, 'HH:mm')),
    /** "Sat 9 Jan"; the second argument is a key of DATE_PATTERNS. */
    formatDate: acceptNull((date, style = 'day') =>
      format(date, DATE_PATTERNS[language][style], {locale}),
    ),
    /** "3 hours ago" */
    formatAge: acceptNull((date, nowMs) =>
      formatDistanceStrict(date, nowMs, {addSuffix: true, locale}),
    ),
  };
}
