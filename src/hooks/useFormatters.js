import {useTranslation} from 'react-i18next';
import {getFormatters} from '../i18n/formatters';

/** Returns the number, duration and date formatters of the app's language. */
export function useFormatters() {
  return getFormatters(useTranslation().i18n.language);
}
