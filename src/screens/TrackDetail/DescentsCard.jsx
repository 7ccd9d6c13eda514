import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {createStyleHook, useTheme} from '../../theme';

const KMH_PER_MPS = 3.6;

/** Lists a track's descents in the order in which they were ridden. `onSelect` gets the index. */
export function DescentsCard({analysis, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {descents, liftCount, points} = analysis;

  return (
    <Card
      title={t('tracks.descents.title')}
      detail={liftCount > 0 ? t('tracks.liftCount', {count: liftCount}) : null}
      style={styles.card}
    >
      {descents.map((descent, index) => (
        <DescentRow
          key={descent.startIndex}
          descent={descent}
          index={index}
          startMs={points[descent.startIndex].timeMs}
          onPress={() => onSelect(index)}
        />
      ))}
    </Card>
  );
}

function DescentRow({descent, index, startMs, onPress}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const {formatDistance, formatMeters, formatNumber, formatTime} = useFormatters();

  const title = t('tracks.descents.numbered', {number: index + 1});
  const durationS = Math.round(descent.durationS);
  const time = t('tracks.descents.minutes', {
    minutes: Math.floor(durationS / 60),
    seconds: String(durationS % 60).padStart(2, '0'),
  });
  const speed = formatNumber(descent.maxSpeedMps * KMH_PER_MPS);
  const figures = [
    {label: t('tracks.descents.length'), value: formatDistance(descent.distanceM)},
    {label: t('tracks.figures.drop'), value: formatMeters(descent.dropM)},
    {label: t('tracks.descents.time'), value: time},
    {label: t('tracks.descents.topSpeed'), value: t('tracks.descents.speed', {speed})},
  ];

  return (
    <Touchable
      aria-label={[title, ...figures.map(({label, value}) => `${label} ${value}`)].join(', ')}
      style={[styles.row, index > 0 && styles.divided]}
      onPress={onPress}
    >
      <View style={styles.titleLine}>
        <View style={styles.swatch} />
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatTime(startMs)}
        </AppText>
        <ChevronRight size={18} color={colors.textSecondary} />
      </View>
      <View style={styles.figures}>
        {figures.map(({label, value}) => (
          <View key={label} style={isNarrow ? styles.halfFigure : styles.quarterFigure}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  card: {gap: 0, paddingBottom: spacing.xs},
  row: {gap: spacing.sm, paddingVertical: spacing.md},
  divided: {borderTopWidth: 1, borderTopColor: colors.inset},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  swatch: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.runLine},
  title: {flex: 1},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  quarterFigure: {minWidth: '21%'},
  halfFigure: {width: '50%'},
}));
