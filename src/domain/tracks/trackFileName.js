const FALLBACK_STEM = 'track';
const GERMAN_LETTERS = {ä: 'ae', ö: 'oe', ü: 'ue', Ä: 'Ae', Ö: 'Oe', Ü: 'Ue', ß: 'ss'};

/** Returns `trackName` as ASCII letters, digits and hyphens, which every mail app can attach. */
export function formatTrackFileStem(trackName) {
  const stem = trackName
    .normalize('NFC')
    .replace(/[äöüÄÖÜß]/g, letter => GERMAN_LETTERS[letter])
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
  return stem || FALLBACK_STEM;
}
