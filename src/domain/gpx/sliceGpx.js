import {RefusedFileError} from '../RefusedFileError';

const SLICE_LENGTH = 16 * 1024;
const MAX_SLICE_LENGTH = 256 * 1024;

const POINT_OR_SECTION_START = /<(?:trkpt|rtept|wpt)\s|<!--|<!\[CDATA\[|<!ENTITY/g;
const SECTION_ENDS = {'<!--': '-->', '<![CDATA[': ']]>'};

/**
 * Returns the end index of the slice of `text` that begins at `startIndex`: the start of the first
 * point at least `SLICE_LENGTH` characters on, outside comments and CDATA, or else `text.length`.
 * Throws if the slice would be too long to parse in one step, and on an entity declaration, which
 * GPX has no use for and which can expand without bound.
 */
export function findSliceEnd(text, startIndex) {
  const candidate = text.slice(startIndex, startIndex + MAX_SLICE_LENGTH);
  const pattern = new RegExp(POINT_OR_SECTION_START);
  for (let match = pattern.exec(candidate); match !== null; match = pattern.exec(candidate)) {
    const token = match[0];
    if (token === '<!ENTITY') {
      throw new Error(`An entity is declared at index ${startIndex + match.index}.`);
    }
    if (token in SECTION_ENDS) {
      const sectionEnd = candidate.indexOf(SECTION_ENDS[token], pattern.lastIndex);
      pattern.lastIndex = sectionEnd === -1 ? candidate.length : sectionEnd;
    } else if (match.index >= SLICE_LENGTH) {
      return startIndex + match.index;
    }
  }
  if (startIndex + candidate.length < text.length) {
    const message = `No slice after index ${startIndex} ends within ${MAX_SLICE_LENGTH} characters.`;
    throw new RefusedFileError('tooMuchOtherData', message);
  }
  return text.length;
}
