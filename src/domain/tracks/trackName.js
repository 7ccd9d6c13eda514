export const MAX_TRACK_NAME_LENGTH = 60;

// Control characters, unpaired surrogates and the two noncharacters are not allowed in XML.
const SEPARATORS = /[\s\p{Cc}\p{Cs}\uFFFE\uFFFF]+/gu;

// Hermes has no Intl.Segmenter. This matches a flag, or a base with its marks, skin tones, tags
// and joined emoji.
const VISIBLE_CHARACTER =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|.)(?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D.)*/gu;

/**
 * Returns `text` as one trimmed line of at most `MAX_TRACK_NAME_LENGTH` code points, cut between
 * visible characters. The result is empty if `text` is blank.
 */
export function normalizeTrackName(text) {
  const line = text.replace(SEPARATORS, ' ').trim();
  let name = '';
  for (const [character] of line.matchAll(VISIBLE_CHARACTER)) {
    if ([...(name + character)].length > MAX_TRACK_NAME_LENGTH) {
      break;
    }
    name += character;
  }
  return name.trimEnd();
}
