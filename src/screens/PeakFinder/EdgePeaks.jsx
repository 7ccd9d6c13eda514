import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {findEdgeSightings} from '../../domain/instruments/peakProjection';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {createStyleHook, useTheme} from '../../theme';
import {useSightingFormatter} from './useSightingFormatter';

const SIDE_ICONS = {left: ChevronLeft, right: ChevronRight};

/** Names the highest peaks within ±30° that lie beyond the left and the right edge of the view. */
export const EdgePeaks = memo(function EdgePeaksContent({labels, headingDeg, viewport}) {
  const styles = useStyles();
  const maxCount = useIsNarrowWindow() ? 1 : 2;
  const edges = findEdgeSightings(labels, headingDeg, viewport);

  return (
    <View style={styles.edges}>
      {Object.entries(edges).map(([side, sightings]) => (
        <View key={side} testID={`${side}-edge-peaks`} style={styles.edge}>
          {sightings.slice(0, maxCount).map(sighting => (
            <EdgePeak key={sighting.peak.id} sighting={sighting} side={side} />
          ))}
        </View>
      ))}
    </View>
  );
});

function EdgePeak({sighting, side}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const formatSighting = useSightingFormatter();
  const Icon = SIDE_ICONS[side];
  return (
    <View accessible style={[styles.chip, styles[side]]}>
      <Icon size={16} color={colors.accentText} style={styles.icon} />
      <View style={styles.texts}>
        <AppText
          variant="captionStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          maxFontSizeMultiplier={1.3}
        >
          {sighting.peak.name}
        </AppText>
        <AppText variant="tiny" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
          {formatSighting(sighting)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  edges: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'none'},
  edge: {flex: 1, gap: spacing.xs},
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + 1,
    borderRadius: spacing.md,
    backgroundColor: colors.card,
  },
  left: {alignSelf: 'flex-start', flexDirection: 'row'},
  right: {alignSelf: 'flex-end', flexDirection: 'row-reverse'},
  icon: {flexShrink: 0},
  texts: {flexShrink: 1, paddingHorizontal: 2},
}));
