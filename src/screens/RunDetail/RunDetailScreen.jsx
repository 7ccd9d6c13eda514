import {useNavigation} from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Play from 'lucide-react-native/icons/play';
import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {FailurePage} from '../../components/FailurePage';
import {HeroPage} from '../../components/HeroPage';
import {SaveOfflineButton} from '../../components/SaveOfflineButton';
import {Skeleton} from '../../components/Skeleton';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useNow} from '../../hooks/useNow';
import {useRun} from '../../hooks/useRun';
import {ROUTES} from '../../navigation/routes';
import {selectRunSummaries} from '../../store/catalogSlice';
import {updateSettings} from '../../store/settingsSlice';
import {createStyleHook, useTheme} from '../../theme';
import {DaylightCard} from './DaylightCard';
import {DescriptionCard} from './DescriptionCard';
import {DirectionsButton} from './DirectionsButton';
import {FavoriteButton} from './FavoriteButton';
import {ProfileCard} from './ProfileCard';
import {RunFacts} from './RunFacts';
import {RunHero} from './RunHero';
import {SunlightCard} from './SunlightCard';

const CLOCK_INTERVAL_MS = 60_000;

export function RunDetailScreen({route}) {
  const {runId} = route.params;
  const {t} = useTranslation();
  const {radii} = useTheme();
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  // The summary is in the store, so the page shows at once while the geometry loads.
  const summary = useSelector(state => selectRunSummaries(state).find(({id}) => id === runId));
  const {run, isLoading} = useRun(runId);

  useEffect(() => {
    dispatch(updateSettings({selectedRunId: runId}));
  }, [dispatch, runId]);

  if (!summary) {
    return (
      <FailurePage
        icon={SearchX}
        title={t('runs.removed')}
        actionLabel={t('common.back')}
        onAction={() => navigation.goBack()}
      />
    );
  }

  const footer = (
    <ActionBar>
      <DirectionsButton destination={summary.start} />
      <Button
        label={t('runs.start')}
        icon={Play}
        style={styles.grow}
        onPress={() => navigation.navigate(ROUTES.navigation, {runId})}
      />
    </ActionBar>
  );

  return (
    <HeroPage
      title={summary.name}
      hero={<RunHero run={summary} />}
      headerAction={<FavoriteButton runId={runId} />}
      footer={footer}
    >
      <View style={[styles.actions, !isNarrow && styles.actionRow]}>
        <Button
          label={t('runs.showOnMap')}
          icon={MapIcon}
          variant="secondary"
          size="small"
          style={isNarrow ? null : styles.grow}
          onPress={() => navigation.popTo(ROUTES.tabs, {screen: ROUTES.map, params: {runId}})}
        />
        <SaveOfflineButton run={summary} />
      </View>
      <DaylightCard run={summary} nowMs={nowMs} />
      {isLoading ? <Skeleton height={210} radius={radii.card} /> : null}
      {run ? (
        <>
          <ProfileCard run={run} />
          <SunlightCard horizons={run.horizons} nowMs={nowMs} />
          <RunFacts run={run} />
          <DescriptionCard run={run} />
        </>
      ) : null}
    </HeroPage>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  actions: {gap: spacing.sm},
  actionRow: {flexDirection: 'row'},
  grow: {flex: 1},
}));
