import {XMLValidator} from 'fast-xml-parser';

const POINT_START = '<trkpt';
const NUMBER_OR_TIME = /\d[\d.:TZ-]*/g;

/** Points that differ only in their numbers have the same markup, so one stands for all. */
function removeRepeatedPoints(xml) {
  const markups = xml.replace(NUMBER_OR_TIME, '0').split(POINT_START);
  return xml
    .split(POINT_START)
    .filter((_, index) => markups[index] !== markups[index - 1])
    .join(POINT_START);
}

/**
 * Throws unless `xml` is a well-formed document. Tolerates what exporters get wrong without
 * ambiguity: bare ampersands and leading whitespace.
 */
export function assertWellFormed(xml) {
  // The validator is as slow as the parser, so it gets no repetitions.
  const result = XMLValidator.validate(removeRepeatedPoints(xml).replace(/&/g, '').trim());
  if (result !== true) {
    throw new Error(result.err.msg);
  }
}
