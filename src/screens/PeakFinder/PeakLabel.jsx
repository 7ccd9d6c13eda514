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
const CORNER_RADIUS_PX = 12;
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

// The line is vertical unless perspective has moved the summit out from under its label.
function computeLeaderStyle({label, left, top, summitX, summitY}) {
  const startX = clamp(summitX, left + CORNER_RADIUS_PX, left + label.widthPx - CORNER_RADIUS_PX);
  const startY = top + label.heightPx;
  const lengthPx = Math.hypot(summitX - startX, summitY - startY);
  return {
    left: (startX + summitX) / 2,
    top: (startY + summitY - lengthPx) / 2,
    height: lengthPx,
    transform: [{rotate: `${Math.atan2(startX - summitX, summitY - startY)}rad`}],
  };
}

/** Draws one result of `projectPeakLabels`: the label, its leader line and the summit's dot. */
export function PeakLabel({projection}) {
  const styles = useStyles();
  const {label, left, top, summitX, summitY, opacity} = projection;
  return (
    <>
      <View style={[styles.leader, computeLeaderStyle(projection), {opacity}]} />
      <View style={[styles.dot, {left: summitX, top: summitY, opacity}]} />
      <View
        accessible
        testID="peak-label"
        style={[styles.label, {left, top, width: label.widthPx, height: label.heightPx, opacity}]}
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

const useStyles = createStyleHook(({colors, shadows}) => ({
  // The white halo keeps the line visible against forest and a dark sky.
  leader: {
    position: 'absolute',
    width: 2,
    marginLeft: -1,
    boxShadow: `0 0 2px ${colors.white}`,
    backgroundColor: colors.card,
  },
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
    borderRadius: CORNER_RADIUS_PX,
    backgroundColor: colors.card,
  },
}));
