import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FailurePage} from '../../components/FailurePage';
import {Skeleton} from '../../components/Skeleton';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {usePermission} from '../../hooks/usePermission';
import {createStyleHook, useTheme} from '../../theme';
import {RouteNavigation} from './RouteNavigation';
import {useNavigationTarget} from './useNavigationTarget';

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
  const {radii} = useTheme();
  const styles = useStyles();
  const {target, isLoading} = useNavigationTarget(params);
  useKeepAwake();
  useLocationRequestOnOpen();

  if (isLoading) {
    return (
      <View role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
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
  loading: {flex: 1, justifyContent: 'flex-end', padding: spacing.sm},
}));
