import CompassIcon from 'lucide-react-native/icons/compass';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {FigureRow} from '../../components/FigureRow';
import {CalibrationHint} from '../../components/instruments/CalibrationHint';
import {CompassRose} from '../../components/instruments/CompassRose';
import {findCardinalPoint} from '../../domain/instruments/cardinalPoints';
import {useFormatters} from '../../hooks/useFormatters';
import {useHeading} from '../../hooks/useHeading';
import {useRecentFix} from '../../hooks/useRecentFix';
import {createStyleHook} from '../../theme';
import {MagneticNorthBanner} from './MagneticNorthBanner';
import {TrailheadMarker, TrailheadRow, useTrailhead} from './Trailhead';

const MAX_ROSE_WIDTH_RATIO = 0.88;
const MAX_ROSE_HEIGHT_RATIO = 0.44;
const READOUT_FONT_RATIO = 0.16;

export function Compass() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const {formatNumber} = useFormatters();
  const {fix} = useRecentFix();
  const {status, headingDeg, accuracyDeg, isReliable, isTrueNorth} = useHeading();
  const trailhead = useTrailhead(fix);

  if (status === 'unavailable') {
    return (
      <EmptyState
        icon={CompassIcon}
        title={t('tools.compass.missing.title')}
        message={t('tools.compass.missing.message')}
      />
    );
  }

  const isReady = status === 'ready';
  const size = Math.min(width * MAX_ROSE_WIDTH_RATIO, height * MAX_ROSE_HEIGHT_RATIO);
  const north = t(isTrueNorth ? 'tools.compass.trueNorth' : 'tools.compass.magneticNorth');
  const figures = [
    {label: t('tools.compass.accuracy'), value: isReady ? `±${accuracyDeg}°` : formatNumber(null)},
    {label: t('tools.altitude'), unit: 'm', value: formatNumber(fix?.altM ?? null)},
    {label: t('tools.compass.north'), value: isReady ? north : formatNumber(null)},
  ];
  const marker =
    isReady && trailhead ? {bearingDeg: trailhead.bearingDeg, element: <TrailheadMarker />} : null;

  return (
    <>
      <View style={[styles.stage, !isReady && styles.waiting]}>
        <CompassRose size={size} headingDeg={headingDeg ?? 0} marker={marker}>
          <HeadingReadout headingDeg={headingDeg} fontSize={size * READOUT_FONT_RATIO} />
        </CompassRose>
      </View>
      {isReliable ? null : <CalibrationHint isWaiting={!isReady} />}
      {isReady && !isTrueNorth ? <MagneticNorthBanner /> : null}
      {trailhead ? <TrailheadRow trailhead={trailhead} /> : null}
      <Card>
        <FigureRow figures={figures} isSmall />
      </Card>
    </>
  );
}

function HeadingReadout({headingDeg, fontSize}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const hasHeading = headingDeg !== null;
  return (
    <>
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.2}}
      >
        {hasHeading ? `${headingDeg}°` : formatNumber(null)}
      </AppText>
      {hasHeading ? (
        <AppText variant="rowTitle" color="textSecondary" allowFontScaling={false}>
          {t(`tools.points.${findCardinalPoint(headingDeg)}`)}
        </AppText>
      ) : null}
    </>
  );
}

const useStyles = createStyleHook(() => ({
  // The corners of the turning dial reach beyond the page.
  stage: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  waiting: {opacity: 0.35},
}));
