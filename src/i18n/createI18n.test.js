import {readdirSync, readFileSync} from 'node:fs';
import {createI18n} from './createI18n';
import {germanMessages} from './de';
import {englishMessages} from './en';

/** Returns `[key, text]` for every message. */
function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function mapKeysToPlaceholders(messages) {
  const listPlaceholders = text => [...new Set(text.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, listPlaceholders(text)]),
  );
}

describe('the message catalogs', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(mapKeysToPlaceholders(germanMessages)).toEqual(mapKeysToPlaceholders(englishMessages));
  });

  it('hold every literal key that the source uses', () => {
    const usedKeys = readdirSync('src', {recursive: true})
      .filter(fileName => /\.jsx?$/.test(fileName))
      .flatMap(fileName => [
        ...readFileSync(`src/${fileName}`, 'utf8').matchAll(/\bt\('([\w.]+)'/g),
      ])
      .map(match => match[1]);
    const i18n = createI18n(['en']);

    expect(usedKeys.filter(key => !i18n.exists(key, {count: 2}))).toEqual([]);
  });
});

describe('createI18n', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [['de-AT', 'en-US'], 'de'],
    [['it-IT', 'de-CH'], 'de'],
    [['fr-FR'], 'en'],
  ])('chooses for %j the language %s', (languageTags, expectedLanguage) => {
    expect(createI18n(languageTags).language).toBe(expectedLanguage);
  });

  it('forms plurals without Intl.PluralRules, which Hermes lacks', () => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
    const {t} = createI18n(['de-AT']);

    expect([1, 2].map(count => t('runs.count', {count}))).toEqual(['1 Bahn', '2 Bahnen']);
  });
});
