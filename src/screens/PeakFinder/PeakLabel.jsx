import {memo} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {clamp} from '../../domain/clamp';
import {createStyleHook} from '../../theme';
import {useSightingFormatter} from './useSightingFormatter';

const MAX_FONT_SCALE = 1.3;
const TEXT_HEIGHT_PX = 33;
const CHARACTER_WIDTH_PX = 7.2;
const MIN_TEXT_WIDTH_PX = 92;
const MAX_TEXT_WIDTH_PX = 170;
const PADDING_PX = {horizontal: 9, vertical: 5};
const SUMMIT_DOT_SIZE_PX = 10;

/** Estimates a label's size from its name. The label is drawn at this size, and its text fitted. */
export function measurePeakLabel(peak, fontScale) {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const nameWidthPx = peak.name.length * CHARACTER_WIDTH_PX;
  const textWidthPx = clamp(nameWidthPx, MIN_TEXT_WIDTH_PX, MAX_TEXT_WIDTH_PX);
  return {
    widthPx: textWidthPx * scale + 2 * PADDING_PX.horizontal,
    heightPx: TEXT_HEIGHT_PX * scale + 2 * PADDING_PX.vertical,
  };
}

/** Draws one result of `projectPeakLabels`: the label, its leader line and the summit's dot. */
export function PeakLabel({projection: {label, left, top, summitX, summitY}}) {
  const styles = useStyles();
  const bottom = top + label.heightPx;
  return (
    <>
      <View
        style={[styles.leader, {left: summitX, top: bottom, height: Math.max(0, summitY - bottom)}]}
      />
      <View style={[styles.dot, {left: summitX, top: summitY}]} />
      <View
        accessible
        testID="peak-label"
        style={[styles.label, {left, top, width: label.widthPx, height: label.heightPx}]}
      >
        <LabelText sighting={label.sighting} />
      </View>
    </>
  );
}

const LabelText = memo(function LabelTextContent({sighting}) {
  const formatSighting = useSightingFormatter();
  const textProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.8,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
  return (
    <>
      <AppText variant="captionStrong" {...textProps}>
        {sighting.peak.name}
      </AppText>
      <AppText variant="tiny" color="textSecondary" {...textProps}>
        {formatSighting(sighting)}
      </AppText>
    </>
  );
});

const useStyles = createStyleHook(({colors, shadows, spacing}) => ({
  leader: {position: 'absolute', width: 2, marginLeft: -1, backgroundColor: colors.tabBar},
  dot: {
    position: 'absolute',
    width: SUMMIT_DOT_SIZE_PX,
    height: SUMMIT_DOT_SIZE_PX,
    margin: -SUMMIT_DOT_SIZE_PX / 2,
    borderRadius: SUMMIT_DOT_SIZE_PX / 2,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.runLine,
    ...shadows.floating,
  },
  label: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: PADDING_PX.horizontal,
    borderRadius: spacing.md,
    backgroundColor: colors.tabBar,
  },
}));
