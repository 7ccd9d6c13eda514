import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {InfoRow} from '../../components/InfoRow';
import {computeBearingDeg} from '../../domain/geo/angles';
import {computeDistanceM} from '../../domain/geo/distance';
import {useFormatters} from '../../hooks/useFormatters';
import {useHeadingFormatter} from '../../hooks/useHeadingFormatter';
import {selectRunSummaries} from '../../store/catalogSlice';
import {selectSettings} from '../../store/settingsSlice';
import {createStyleHook, useTheme} from '../../theme';

// Closer than this, the error of the fix decides the bearing.
const ARRIVAL_DISTANCE_M = 25;

function selectLastOpenedRun(state) {
  const {selectedRunId} = selectSettings(state);
  return selectRunSummaries(state).find(run => run.id === selectedRunId);
}

/** Returns the way from `fix` to the trailhead of the run last opened, or null if there is none. */
export function useTrailhead(fix) {
  const run = useSelector(selectLastOpenedRun);
  if (!run || fix === null) {
    return null;
  }
  const distanceM = computeDistanceM(fix, run.start);
  if (distanceM < ARRIVAL_DISTANCE_M) {
    return null;
  }
  return {runName: run.name, distanceM, bearingDeg: computeBearingDeg(fix, run.start)};
}

export function TrailheadMarker() {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View testID="trailhead-marker" style={styles.marker}>
      <Flag size={15} color={colors.onAccent} />
    </View>
  );
}

export function TrailheadRow({trailhead}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const formatHeading = useHeadingFormatter();
  const message = t('tools.compass.trailhead', {
    distance: formatDistance(trailhead.distanceM),
    bearing: formatHeading(trailhead.bearingDeg),
  });
  return (
    <Card>
      <InfoRow icon={Flag} title={trailhead.runName} message={message} />
    </Card>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  marker: {
    padding: 6,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.accent,
  },
}));
