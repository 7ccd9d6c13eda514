import {memo, useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {createViewport} from '../../domain/instruments/peakProjection';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useServices} from '../../services/ServicesContext';
import {useTheme} from '../../theme';
import {PeakOverlay} from './PeakOverlay';

const HEADER_HEIGHT = 56;
const SCRIM_FADE_HEIGHT = 40;

/** The camera picture with the peaks' labels. It fills the screen. */
export const PeakCamera = memo(function PeakCameraContent({sightings, hasAltitude, onUnavailable}) {
  const {views} = useServices();
  const isActive = useIsScreenActive();
  const [{width, height}, setSize] = useState(useWindowDimensions());
  const headerHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
  const viewport = useMemo(
    () => createViewport(width, height, headerHeight),
    [headerHeight, height, width],
  );

  function handleLayout({nativeEvent: {layout}}) {
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <views.CameraView
        isActive={isActive}
        style={StyleSheet.absoluteFill}
        onUnavailable={onUnavailable}
      />
      <HeaderScrim width={width} height={headerHeight + SCRIM_FADE_HEIGHT} />
      <PeakOverlay sightings={sightings} viewport={viewport} hasAltitude={hasAltitude} />
    </View>
  );
});

/** Keeps the white title readable against sky and snow. */
function HeaderScrim({width, height}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={width} height={height} style={styles.scrim}>
      <Defs>
        <LinearGradient id="headerScrim" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.instrumentPage} stopOpacity={0.75} />
          <Stop offset="0.55" stopColor={colors.instrumentPage} stopOpacity={0.5} />
          <Stop offset="1" stopColor={colors.instrumentPage} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#headerScrim)" />
    </Svg>
  );
}

const styles = StyleSheet.create({scrim: {position: 'absolute', top: 0, left: 0}});
