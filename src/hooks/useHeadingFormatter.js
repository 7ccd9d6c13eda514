import {useTranslation} from 'react-i18next';
import {findCardinalPoint} from '../domain/instruments/cardinalPoints';

/** Returns a function that formats a heading or a bearing as "247° SW". */
export function useHeadingFormatter() {
  const {t} = useTranslation();
  return headingDeg =>
    `${Math.round(headingDeg) % 360}°\u00A0${t(`tools.points.${findCardinalPoint(headingDeg)}`)}`;
}
