import {RefusedFileError} from '../RefusedFileError';

const SLICE_LENGTH = 32 * 1024;
const MAX_SLICE_LENGTH = 256 * 1024;

const POINT_OR_SECTION_START = /<(?:trkpt|rtept|wpt)\s|<!--|<!\[CDATA\[|<!ENTITY/g;
const SECTION_ENDS = {'<!--': '-->', '<![CDATA[': ']]>'};

// Its groups are the start of a text and the last two characters, which may close a section.
const LONG_TEXT = /((?:>|<!)[^<>]{1000})[^<>]+([^<>]{2})/g;

/**
 * Returns the start index of the first point at least `SLICE_LENGTH` characters after `startIndex`,
 * outside comments and CDATA, or else `text.length`. Throws on an entity declaration, which GPX has
 * no use for and which can expand without bound.
 */
function findSliceEnd(text, startIndex) {
  const pattern = new RegExp(POINT_OR_SECTION_START);
  const hasSection = text.slice(startIndex, startIndex + SLICE_LENGTH + 1).includes('<!');
  pattern.lastIndex = hasSection ? startIndex : startIndex + SLICE_LENGTH;
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    const token = match[0];
    if (token === '<!ENTITY') {
      throw new Error(`An entity is declared at index ${match.index}.`);
    }
    if (token in SECTION_ENDS) {
      const sectionEnd = text.indexOf(SECTION_ENDS[token], pattern.lastIndex);
      pattern.lastIndex = sectionEnd === -1 ? text.length : sectionEnd;
    } else if (match.index - startIndex >= SLICE_LENGTH) {
      return match.index;
    }
  }
  return text.length;
}

/**
 * Returns the slice of `text` that begins at `startIndex` and ends before a point. A slice that is
 * too long to parse in one step loses the tails of its long texts, such as embedded pictures. If it
 * is still too long, this throws a `RefusedFileError`.
 *
 * @returns {{content: string, endIndex: number}}
 */
export function sliceGpx(text, startIndex) {
  const endIndex = findSliceEnd(text, startIndex);
  let content = text.slice(startIndex, endIndex);
  if (content.length > MAX_SLICE_LENGTH) {
    content = content.replace(LONG_TEXT, '$1$2');
  }
  if (content.length > MAX_SLICE_LENGTH) {
    const message = `A slice has ${content.length} characters; the limit is ${MAX_SLICE_LENGTH}.`;
    throw new RefusedFileError('tooMuchOtherData', message);
  }
  return {content, endIndex};
}
