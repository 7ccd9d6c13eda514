export const SLICE_LENGTH = 16 * 1024;

const POINT_OR_SECTION_START = /<(?:trkpt|rtept|wpt)\s|<!--|<!\[CDATA\[|<!ENTITY/g;
const SECTION_ENDS = {'<!--': '-->', '<![CDATA[': ']]>'};

/**
 * Returns the end index of the slice of `text` that begins at `startIndex`: the start of the first
 * point at least `SLICE_LENGTH` characters on, outside comments and CDATA, or else `text.length`.
 * Throws on an entity declaration, which GPX has no use for and which can expand without bound.
 */
export function findSliceEnd(text, startIndex) {
  const pattern = new RegExp(POINT_OR_SECTION_START);
  pattern.lastIndex = startIndex;
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    const [token] = match;
    if (token === '<!ENTITY') {
      throw new Error(`An entity is declared at index ${match.index}.`);
    }
    if (token.startsWith('<!')) {
      const sectionEnd = text.indexOf(SECTION_ENDS[token], pattern.lastIndex);
      pattern.lastIndex = sectionEnd === -1 ? text.length : sectionEnd;
    } else if (match.index - startIndex >= SLICE_LENGTH) {
      return match.index;
    }
  }
  return text.length;
}
