import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FigureRow} from '../../components/FigureRow';
import {HeroCard} from '../../components/HeroCard';
import {IconBadge} from '../../components/IconBadge';
import {Skeleton} from '../../components/Skeleton';
import {TrackMap} from '../../components/TrackMap';
import {getTrackDateMs} from '../../domain/tracks/trackList';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {createStyleHook} from '../../theme';

const MAP_HEIGHT = 320;
const NARROW_MAP_HEIGHT = 240;

// A photo pin stands above its position, which may be the top of the line.
const PIN_INSETS = {top: 32};

export function TrackHero({track, analysis, hasFailed, photos, onOpenMap}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const height = isNarrow ? NARROW_MAP_HEIGHT : MAP_HEIGHT;
  const {formatDate, formatHours, formatKilometers, formatNumber} = useFormatters();

  const date = formatDate(getTrackDateMs(track), 'full');
  const movingTimeMin = track.movingTimeS === null ? null : track.movingTimeS / 60;
  const figures = [
    {label: t('tracks.figures.distance'), unit: 'km', value: formatKilometers(track.distanceM)},
    {label: t('tracks.figures.moving'), unit: 'h', value: formatHours(movingTimeMin)},
    {label: t('tracks.figures.ascent'), unit: 'm', value: formatNumber(track.ascentM)},
  ];

  function renderMap() {
    if (hasFailed) {
      return (
        <View style={styles.failure}>
          <IconBadge icon={MapPinOff} tone="warning" />
          <AppText color="textSecondary" style={styles.failureText}>
            {t('tracks.map.loadFailed')}
          </AppText>
        </View>
      );
    }
    if (analysis === null) {
      return <Skeleton height={height} radius={0} />;
    }
    return (
      <TrackMap
        track={track}
        analysis={analysis}
        photos={photos}
        insets={track.photoCount > 0 ? PIN_INSETS : undefined}
        isInteractive={false}
        onPress={onOpenMap}
      />
    );
  }

  const media = (
    <View style={[styles.media, {height}]}>
      {renderMap()}
      <View style={styles.outline} />
    </View>
  );

  return (
    <HeroCard media={media}>
      <View style={styles.titles}>
        <AppText variant={isNarrow ? 'tiny' : 'captionStrong'} color="textSecondary">
          {`${date} · ${t(`tracks.source.${track.source}`)}`}
        </AppText>
        <AppText role="heading" variant={isNarrow ? 'rowTitle' : 'heading'}>
          {track.name}
        </AppText>
      </View>
      <FigureRow figures={figures} />
    </HeroCard>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  media: {backgroundColor: colors.card},
  // Snow has the color of the page, so the map needs an edge.
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    pointerEvents: 'none',
  },
  titles: {gap: spacing.xs},
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  failureText: {textAlign: 'center'},
}));
