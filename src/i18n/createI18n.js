import {createInstance} from 'i18next';
import {germanMessages} from './de';
import {englishMessages} from './en';

const DEFAULT_LANGUAGE = 'en';
const resources = {en: {translation: englishMessages}, de: {translation: germanMessages}};

/** Creates the i18next instance for the first supported language among the BCP 47 tags. */
export function createI18n(languageTags) {
  const language = languageTags.map(tag => tag.split('-')[0]).find(code => code in resources);
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language ?? DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React Native does not interpret markup in text.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
