import Mountain from 'lucide-react-native/icons/mountain';
import X from 'lucide-react-native/icons/x';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {FollowMap} from '../../components/FollowMap';
import {MapChip} from '../../components/MapChip';
import {useFormatters} from '../../hooks/useFormatters';
import {useLiveTrackPoints} from '../../hooks/useLiveTrackPoints';
import {useLocationFix} from '../../hooks/useLocationFix';
import {useLiveTrackOverlays} from '../../hooks/useMapOverlays';
import {useMeasuredHeight} from '../../hooks/useMeasuredHeight';
import {useNow} from '../../hooks/useNow';
import {computeViewBounds} from '../../map/viewBounds';
import {createStyleHook, useTheme} from '../../theme';
import {NavigationBanner} from './NavigationBanner';
import {ProgressCard} from './ProgressCard';
import {useRouteNavigation} from './useRouteNavigation';

const STALE_FIX_AGE_MS = 20_000;
const STALE_CHECK_INTERVAL_MS = 5000;
// Below this height the map needs the room more than the title or a second button does.
const SHORT_WINDOW_HEIGHT = 640;
const ESTIMATED_HEADER_HEIGHT = 120;
const ESTIMATED_CARD_HEIGHT = 290;

/** The map, the notices and the progress for a loaded run or track. */
export function RouteNavigation({target: {name, route, overlays, runId}, onEnd}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {formatMeters} = useFormatters();
  const [headerHeight, onHeaderLayout] = useMeasuredHeight(ESTIMATED_HEADER_HEIGHT);
  const [cardHeight, onCardLayout] = useMeasuredHeight(ESTIMATED_CARD_HEIGHT);
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const location = useLocationFix();
  const nowMs = useNow(STALE_CHECK_INTERVAL_MS);
  const navigationState = useRouteNavigation(route);
  const liveTrackOverlays = useLiveTrackOverlays(useLiveTrackPoints());
  const bounds = useMemo(() => computeViewBounds(route.vertices), [route]);

  const {fix} = location;
  const isStale = fix !== null && nowMs - fix.timestampMs > STALE_FIX_AGE_MS;
  const altitude = formatMeters(isStale ? null : (fix?.altM ?? null));
  const isFar = navigationState.status === 'far' || navigationState.status === 'unknown';

  return (
    <View style={styles.screen}>
      <FollowMap
        label={t('map.navigation.label', {name})}
        fix={fix}
        isStale={isStale}
        isFar={isFar}
        bounds={bounds}
        overviewLabel={isShort ? null : t(`map.navigation.showAll.${route.kind}`)}
        insets={{top: headerHeight, bottom: cardHeight}}
        overlays={[...overlays, ...liveTrackOverlays]}
        runId={runId}
      />
      <View
        style={[styles.header, {paddingTop: insets.top + spacing.sm}]}
        onLayout={onHeaderLayout}
      >
        <View style={styles.row}>
          <Button
            icon={X}
            label={t('map.navigation.end')}
            variant="floating"
            size="glove"
            style={styles.end}
            onPress={onEnd}
          />
          {fix ? (
            <MapChip
              icon={Mountain}
              text={altitude}
              label={t('map.navigation.altitude', {altitude})}
            />
          ) : null}
        </View>
        <NavigationBanner
          routeKind={route.kind}
          location={location}
          isStale={isStale}
          navigationState={navigationState}
        />
      </View>
      <View
        style={[styles.card, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}
        onLayout={onCardLayout}
      >
        <ProgressCard
          isCompact={isShort}
          name={name}
          route={route}
          runId={runId}
          navigationState={navigationState}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  screen: {flex: 1, justifyContent: 'space-between'},
  header: {paddingHorizontal: spacing.page, gap: spacing.sm, pointerEvents: 'box-none'},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  end: {paddingHorizontal: spacing.xl},
  card: {paddingHorizontal: spacing.sm},
}));
