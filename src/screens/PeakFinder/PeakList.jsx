import {FlashList} from '@shopify/flash-list';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Navigation from 'lucide-react-native/icons/navigation-2';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {CalibrationHint} from '../../components/instruments/CalibrationHint';
import {computeTurnDeg} from '../../domain/geo/angles';
import {filterSightingsAhead} from '../../domain/instruments/peakSightings';
import {useHeading} from '../../hooks/useHeading';
import {useHeadingFormatter} from '../../hooks/useHeadingFormatter';
import {useSteadyHeading} from '../../hooks/useSteadyHeading';
import {createStyleHook, useTheme} from '../../theme';
import {HeadingPanel} from './HeadingPanel';
import {useSightingFormatter} from './useSightingFormatter';

// Turning replaces the rows, so there is no row whose position should be kept.
const SCROLL_ANCHORING = {disabled: true};

/** Lists the peaks within ±30° of the heading, or all of them without one, below `notice`. */
export function PeakList({sightings, notice}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatHeading = useHeadingFormatter();
  const heading = useHeading();
  const headingDeg = useSteadyHeading(heading.headingDeg);
  const hasHeading = headingDeg !== null;
  const rows = useMemo(
    () => (headingDeg === null ? sightings : filterSightingsAhead(sightings, headingDeg)),
    [headingDeg, sightings],
  );
  const needsCalibration = heading.status !== 'unavailable' && !heading.isReliable;

  const header = (
    <View style={styles.header}>
      <HeadingPanel
        title={hasHeading ? formatHeading(headingDeg) : t('tools.peakFinder.allDirections')}
        caption={t(hasHeading ? 'tools.peakFinder.peaksAhead' : 'tools.peakFinder.peaksAround', {
          peakCount: rows.length,
        })}
      />
      {notice}
      {needsCalibration ? <CalibrationHint isWaiting={!hasHeading} /> : null}
    </View>
  );

  return (
    <FlashList
      data={rows}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyExtractor={sighting => sighting.peak.id}
      renderItem={({item}) => <PeakRow sighting={item} headingDeg={headingDeg} />}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={Binoculars}
          title={t('tools.peakFinder.noneAhead.title')}
          message={t('tools.peakFinder.noneAhead.message')}
        />
      }
    />
  );
}

function PeakRow({sighting, headingDeg}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const formatHeading = useHeadingFormatter();
  const formatSighting = useSightingFormatter();
  const turnDeg = computeTurnDeg(headingDeg ?? 0, sighting.bearingDeg);

  return (
    <View accessible testID="peak-row" style={styles.row}>
      <View style={[styles.arrow, {transform: [{rotate: `${turnDeg}deg`}]}]}>
        <Navigation size={18} color={colors.accentText} fill={colors.accentText} />
      </View>
      <View style={styles.texts}>
        <AppText variant="rowTitle">{sighting.peak.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatSighting(sighting)} · ${formatHeading(sighting.bearingDeg)}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  list: {paddingHorizontal: spacing.page, paddingVertical: spacing.sm},
  header: {gap: spacing.sm, paddingBottom: spacing.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.card,
  },
  arrow: {padding: spacing.md - 1, borderRadius: radii.pill, backgroundColor: colors.accentSoft},
  texts: {flex: 1},
}));
