import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ElevationProfile} from '../../components/ElevationProfile';
import {FigureRow} from '../../components/FigureRow';
import {HeroCard} from '../../components/HeroCard';
import {RecordToggle} from '../../components/RecordToggle';
import {computeRemainingWay} from '../../domain/navigation/remainingWay';
import {computeDaylightLeftMin} from '../../domain/runs/daylight';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {createStyleHook, useTheme} from '../../theme';

const DAYLIGHT_REFRESH_INTERVAL_MS = 30_000;

function useDaylightFigure(position) {
  const {t} = useTranslation();
  const {formatHours} = useFormatters();
  const nowMs = useNow(DAYLIGHT_REFRESH_INTERVAL_MS);
  const daylightMin = useMemo(() => computeDaylightLeftMin(nowMs, position), [nowMs, position]);
  return {label: t('map.navigation.daylight'), unit: 'h', value: formatHours(daylightMin)};
}

function getFigureKeys({goal, isClimbing}, isUnderWay) {
  if (isUnderWay) {
    return {distanceKey: `distanceTo.${goal}`, heightKey: isClimbing ? 'toClimb' : 'toDescend'};
  }
  return {distanceKey: 'length', heightKey: isClimbing ? 'climb' : 'descent'};
}

function getPhase(route, {status, progress}, {isClimbing}) {
  if (status === 'finished' || status === 'ascending') {
    return status;
  }
  if (route.kind !== 'run' || progress === null) {
    return null;
  }
  return isClimbing ? 'climbing' : 'riding';
}

/** The route's name, what is left of it, its profile and the Record toggle. */
export function ProgressCard({name, route, runId, navigationState, isCompact}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {formatKilometers, formatNumber} = useFormatters();
  const daylightFigure = useDaylightFigure(route.vertices[0]);
  const {status, progress, bypass} = navigationState;
  const way = useMemo(
    () => computeRemainingWay(route, {status, progress, bypass}),
    [route, status, progress, bypass],
  );
  const profile = useMemo(
    () => route.vertices.map(({alongM, altM}) => ({distanceM: alongM, altM})),
    [route],
  );

  const {distanceKey, heightKey} = getFigureKeys(way, progress !== null || status === 'ascending');
  const phase = getPhase(route, navigationState, way);
  const hasProfile = route.vertices[0].altM !== null && route.lengthM > 0;
  const figures = [
    {label: t(`map.navigation.${distanceKey}`), unit: 'km', value: formatKilometers(way.distanceM)},
    {label: t(`map.navigation.${heightKey}`), unit: 'm', value: formatNumber(way.heightM)},
    daylightFigure,
  ];

  return (
    <HeroCard>
      {isCompact ? null : (
        <View style={styles.titleLine}>
          <AppText role="heading" variant="rowTitle" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {phase ? (
            <AppText variant="overline" color={phase === 'finished' ? 'success' : 'textSecondary'}>
              {t(`map.navigation.phase.${phase}`)}
            </AppText>
          ) : null}
        </View>
      )}
      <FigureRow figures={figures} />
      {hasProfile ? (
        <View style={styles.profile}>
          <ElevationProfile
            points={profile}
            color={colors.runLine}
            height={isCompact ? 30 : 56}
            hasAxes={false}
            markerDistanceM={progress?.projection.alongM ?? null}
          />
        </View>
      ) : null}
      <RecordToggle runId={runId} />
    </HeroCard>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  name: {flex: 1},
  // Aligns the curve, which has margins of its own, with the text.
  profile: {margin: -spacing.sm},
}));
