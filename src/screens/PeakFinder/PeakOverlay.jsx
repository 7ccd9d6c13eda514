import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {CalibrationHint} from '../../components/instruments/CalibrationHint';
import {layOutPeakLabels} from '../../domain/instruments/peakLabelLayout';
import {alignPose, projectPeakLabels} from '../../domain/instruments/peakProjection';
import {useHeadingFormatter} from '../../hooks/useHeadingFormatter';
import {useSteadyHeading} from '../../hooks/useSteadyHeading';
import {createStyleHook} from '../../theme';
import {EdgePeaks} from './EdgePeaks';
import {HeadingPanel} from './HeadingPanel';
import {measurePeakLabel, PeakLabel} from './PeakLabel';
import {selectHint} from './selectHint';
import {useAlignment} from './useAlignment';
import {useCameraPose} from './useCameraPose';

/** Everything over the camera picture that follows the sensors. */
export function PeakOverlay({sightings, viewport, hasAltitude}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatHeading = useHeadingFormatter();
  const {fontScale} = useWindowDimensions();
  const bottom = useBottomTabBarHeight();
  const sensorPose = useCameraPose();
  const {alignment, isAligned, resetAlignment, responderProps} = useAlignment(viewport);
  const pose = sensorPose && alignPose(sensorPose, alignment);
  const steadyHeadingDeg = useSteadyHeading(pose?.headingDeg ?? null);
  const labels = useMemo(
    () =>
      layOutPeakLabels(sightings, viewport.focalLengthPx, peak =>
        measurePeakLabel(peak, fontScale),
      ),
    [fontScale, sightings, viewport],
  );

  if (pose === null) {
    return (
      <View style={[styles.panels, {bottom}]}>
        <CalibrationHint isWaiting />
      </View>
    );
  }

  const hint = selectHint({labels, pose, isAligned, hasAltitude});
  const isUpright = hint !== 'holdUpright';
  return (
    <>
      <View testID="peak-overlay" style={styles.dragArea} {...responderProps}>
        <View style={[styles.sky, {transform: [{rotate: `${-pose.rollDeg}deg`}]}]}>
          {projectPeakLabels(labels, pose, viewport).map(projection => (
            <PeakLabel key={projection.label.sighting.peak.id} projection={projection} />
          ))}
        </View>
      </View>
      <View style={[styles.panels, {bottom}]}>
        {isUpright ? (
          <EdgePeaks labels={labels} headingDeg={steadyHeadingDeg} viewport={viewport} />
        ) : null}
        {sensorPose.isReliable ? (
          <HeadingPanel
            title={isUpright ? formatHeading(pose.headingDeg) : t('tools.peakFinder.aim')}
            caption={t(`tools.peakFinder.hints.${hint}`)}
          >
            {isAligned ? (
              <IconButton
                icon={RotateCcw}
                label={t('tools.peakFinder.resetAlignment')}
                variant="secondary"
                onPress={resetAlignment}
              />
            ) : null}
          </HeadingPanel>
        ) : (
          <CalibrationHint />
        )}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  dragArea: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  sky: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  panels: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.sm,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
