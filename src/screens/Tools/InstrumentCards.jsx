import {useTranslation} from 'react-i18next';
import Svg, {Circle, Line, Rect} from 'react-native-svg';
import {AreaCurve} from '../../components/instruments/AreaCurve';
import {CompassRose} from '../../components/instruments/CompassRose';
import {SlopeGauge} from '../../components/instruments/SlopeGauge';
import {filterSightingsAhead} from '../../domain/instruments/peakSightings';
import {useFormatters} from '../../hooks/useFormatters';
import {useHeading} from '../../hooks/useHeading';
import {useHeadingFormatter} from '../../hooks/useHeadingFormatter';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {usePeakSightings} from '../../hooks/usePeakSightings';
import {useRecentFix} from '../../hooks/useRecentFix';
import {useSteadyHeading} from '../../hooks/useSteadyHeading';
import {ROUTES} from '../../navigation/routes';
import {useTheme} from '../../theme';
import {ToolCard, usePreviewSize} from './ToolCard';

// The captions are live only where that needs no prompt: the location hooks never ask.

const VIEW_BOX = '0 0 130 110';
const toPoints = coordinates => coordinates.map(([x, y]) => ({x, y}));
// prettier-ignore
const CLIMB_POINTS = toPoints([
  [2, 86], [16, 78], [26, 79], [42, 62], [54, 58], [64, 60], [82, 40], [94, 37], [110, 22], [123, 16],
]);
// prettier-ignore
const RIDGE_POINTS = toPoints([
  [2, 96], [28, 58], [43, 74], [70, 38], [82, 56], [88, 54], [98, 70], [110, 60], [128, 96],
]);
const PREVIEW_SLOPE_DEG = 18;

export function AltimeterCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatMeters} = useFormatters();
  const altM = useRecentFix().fix?.altM ?? null;
  return (
    <ToolCard
      route={ROUTES.altimeter}
      title={t('tools.altimeter.title')}
      caption={altM === null ? t('tools.altimeter.teaser') : formatMeters(altM)}
    >
      <Svg viewBox={VIEW_BOX} {...usePreviewSize()}>
        <AreaCurve points={CLIMB_POINTS} bottom={110} />
        <Circle cx={123} cy={16} r={4.5} fill={colors.white} />
      </Svg>
    </ToolCard>
  );
}

export function CompassCard() {
  const {t} = useTranslation();
  const formatHeading = useHeadingFormatter();
  const {headingDeg, isReliable, isTrueNorth} = useHeading();
  return (
    <ToolCard
      route={ROUTES.compass}
      title={t('tools.compass.title')}
      caption={isReliable && isTrueNorth ? formatHeading(headingDeg) : t('tools.compass.teaser')}
    >
      <CompassRose size={usePreviewSize().height + 8} headingDeg={headingDeg ?? 0} />
    </ToolCard>
  );
}

export function PeakFinderCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatMeters} = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const sightings = usePeakSightings(useRecentFix().fix);
  const {headingDeg, isReliable} = useHeading();
  const steadyHeadingDeg = useSteadyHeading(headingDeg);
  const peak =
    sightings && isReliable ? filterSightingsAhead(sightings, steadyHeadingDeg)[0]?.peak : null;
  const describePeak = () => (isNarrow ? peak.name : `${peak.name} ${formatMeters(peak.altM)}`);
  return (
    <ToolCard
      route={ROUTES.peakFinder}
      title={t('tools.peakFinder.title')}
      caption={peak ? describePeak() : t('tools.peakFinder.teaser')}
    >
      <Svg viewBox={VIEW_BOX} {...usePreviewSize()}>
        <AreaCurve points={RIDGE_POINTS} bottom={110} />
        <Line x1={70} x2={70} y1={16} y2={36} stroke={colors.white} strokeWidth={1.5} />
        <Circle cx={70} cy={37} r={3.5} fill={colors.white} />
        <Rect x={50} y={4} width={40} height={14} rx={7} fill={colors.white} />
        <Rect x={58} y={9.5} width={24} height={3} rx={1.5} fill={colors.ink} />
      </Svg>
    </ToolCard>
  );
}

export function SlopeMeterCard() {
  const {t} = useTranslation();
  return (
    <ToolCard
      route={ROUTES.slopeMeter}
      title={t('tools.slopeMeter.title')}
      caption={t('tools.slopeMeter.teaser')}
    >
      <SlopeGauge width={usePreviewSize().width} slopeDeg={PREVIEW_SLOPE_DEG} />
    </ToolCard>
  );
}
