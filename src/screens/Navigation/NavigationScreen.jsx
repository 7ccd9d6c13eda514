import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FailurePage} from '../../components/FailurePage';
import {Skeleton} from '../../components/Skeleton';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {usePermission} from '../../hooks/usePermission';
import {createStyleHook, useTheme} from '../../theme';
import {RouteNavigation} from './RouteNavigation';
import {useNavigationTarget} from './useNavigationTarget';

const END_SKELETON_WIDTH = 112;
const CARD_SKELETON_HEIGHT = 270;

/** Shows the system prompt once, because this screen is of little use without the location. */
function useLocationRequestOnOpen() {
  const {status, request} = usePermission('location');
  const canRequestRef = useRef(status === 'denied');

  useEffect(() => {
    if (canRequestRef.current) {
      canRequestRef.current = false;
      request();
    }
  }, [request]);
}

/** Follows a run (`runId`) or a stored track (`trackId`). */
export function NavigationScreen({navigation, route: {params}}) {
  const {t} = useTranslation();
  const {radii, spacing, touchTargets} = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const {target, isLoading} = useNavigationTarget(params);
  useKeepAwake();
  useLocationRequestOnOpen();

  if (isLoading) {
    const padding = {
      paddingTop: insets.top + spacing.sm,
      paddingBottom: Math.max(insets.bottom, spacing.sm),
    };
    return (
      <View role="progressbar" aria-label={t('common.loading')} style={[styles.loading, padding]}>
        <View style={styles.end}>
          <Skeleton height={touchTargets.glove} radius={radii.pill} />
        </View>
        <Skeleton height={CARD_SKELETON_HEIGHT} radius={radii.hero} />
      </View>
    );
  }
  if (!target) {
    return (
      <FailurePage
        title={t(`map.navigation.missing.${params.runId ? 'run' : 'track'}`)}
        actionLabel={t('common.back')}
        onAction={() => navigation.goBack()}
      />
    );
  }
  return <RouteNavigation target={target} onEnd={() => navigation.goBack()} />;
}

const useStyles = createStyleHook(({spacing}) => ({
  loading: {flex: 1, justifyContent: 'space-between', paddingHorizontal: spacing.sm},
  end: {width: END_SKELETON_WIDTH, marginLeft: spacing.sm},
}));
