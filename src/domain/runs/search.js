// Letters that Unicode normalization does not decompose.
const LETTER_FOLDS = {ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd'};
const UMLAUT_SPELLINGS = {ä: 'ae', ö: 'oe', ü: 'ue'};
const SEPARATOR_PATTERN = /[\s.,;:/()&+'’"„“”–—-]+/g;

function foldAccents(text) {
  return text
    .replace(/[ßøæœłđ]/g, letter => LETTER_FOLDS[letter])
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns the two accent-free spellings of lowercase text: "fussen" and "fuessen". */
function listSpellings(text) {
  const transcribed = text.replace(/[äöü]/g, umlaut => UMLAUT_SPELLINGS[umlaut]);
  return [foldAccents(text), foldAccents(transcribed)];
}

function splitWords(text) {
  return text
    .normalize('NFC')
    .toLowerCase()
    .split(SEPARATOR_PATTERN)
    .filter(word => word !== '');
}

/** Returns the run with the `searchText` that `searchRuns` matches against. */
export function addSearchText(run) {
  const words = splitWords(`${run.name} ${run.place} ${run.region}`);
  const expandedWords = words.includes('st') ? [...words, 'sankt'] : words;
  return {...run, searchText: listSpellings(expandedWords.join(' ')).join(' ')};
}

/** Keeps the runs whose name, place or region hold every word of `query`, in any order. */
export function searchRuns(runs, query) {
  const spellingsByWord = splitWords(query).map(listSpellings);
  return runs.filter(run =>
    spellingsByWord.every(spellings => spellings.some(word => run.searchText.includes(word))),
  );
}
