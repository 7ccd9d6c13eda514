import CableCar from 'lucide-react-native/icons/cable-car';
import Coffee from 'lucide-react-native/icons/coffee';
import Footprints from 'lucide-react-native/icons/footprints';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ElevationProfile} from '../../components/ElevationProfile';
import {SledMark} from '../../components/SledMark';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {createStyleHook, useTheme} from '../../theme';
import {getActivityColors} from '../../theme/activityColors';

const ACTIVITY_ICONS = {walk: Footprints, lift: CableCar, rest: Coffee, ride: SledMark};

// A shorter time would read "0 min".
const MIN_LISTED_DURATION_S = 30;

/** The elevation profile, colored by activity, above the time spent on each activity. */
export function ActivityProfileCard({analysis}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {profile, sections, durationsS} = analysis;
  const coloredSections = useMemo(() => {
    const activityColors = getActivityColors(colors);
    return sections.map(section => ({...section, color: activityColors[section.activity]}));
  }, [sections, colors]);

  return (
    <Card title={t('common.profile.title')}>
      {profile.length > 1 ? (
        <ElevationProfile points={profile} color={colors.accentText} sections={coloredSections} />
      ) : (
        <AppText color="textSecondary">{t('tracks.noProfile')}</AppText>
      )}
      <ActivityLegend durationsS={durationsS} />
    </Card>
  );
}

function ActivityLegend({durationsS}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const {formatDuration} = useFormatters();
  const listedActivities = Object.entries(ACTIVITY_ICONS).filter(
    ([activity]) => durationsS[activity] >= MIN_LISTED_DURATION_S,
  );

  if (listedActivities.length === 0) {
    return null;
  }
  return (
    <View style={styles.legend}>
      {listedActivities.map(([activity, Icon]) => {
        const label = t(`tracks.activities.${activity}`);
        const duration = formatDuration(durationsS[activity] / 60);
        return (
          <View
            key={activity}
            accessible
            role="group"
            aria-label={`${label}: ${duration}`}
            style={[styles.entry, isNarrow && styles.narrowEntry]}
          >
            <View style={styles.label}>
              <Icon size={16} color={getActivityColors(colors)[activity]} />
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </View>
            <AppText variant="bodyStrong">{duration}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.inset,
  },
  entry: {flexGrow: 1, gap: 2},
  narrowEntry: {flexBasis: '40%'},
  label: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
}));
