import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import Settings from 'lucide-react-native/icons/settings';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from '../../components/IconButton';
import {FilterButton} from '../../components/RunFilters/FilterButton';
import {RunRow} from '../../components/RunRow';
import {ScreenTitle} from '../../components/ScreenTitle';
import {searchRuns} from '../../domain/runs/search';
import {sortRuns} from '../../domain/runs/sorting';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useLocationFix} from '../../hooks/useLocationFix';
import {ROUTES} from '../../navigation/routes';
import {refreshCatalog, selectRunSummaries} from '../../store/catalogSlice';
import {selectFilteredRuns, selectFilters} from '../../store/runListSlice';
import {selectSettings} from '../../store/settingsSlice';
import {createStyleHook} from '../../theme';
import {EmptyCatalog} from './EmptyCatalog';
import {NoMatchingRuns} from './NoMatchingRuns';
import {SearchField} from './SearchField';
import {SortBar} from './SortBar';

const SEARCH_DEBOUNCE_MS = 200;
// Distances are shown to 0.1 km, so smaller moves change nothing.
const MIN_MOVEMENT_M = 100;
// FlashList would otherwise keep the first visible row in view when the order changes.
const NO_SCROLL_ANCHOR = {disabled: true};

export function RunsScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasRuns = useSelector(state => selectRunSummaries(state).length > 0);
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDebouncedValue(typedQuery, SEARCH_DEBOUNCE_MS);

  return (
    <View style={styles.page}>
      <ScreenTitle title={t('runs.title')}>
        {hasRuns ? <FilterButton query={query} /> : null}
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </ScreenTitle>
      {hasRuns ? (
        <>
          <SearchField value={typedQuery} onChange={setTypedQuery} />
          <RunList query={query} onClearQuery={() => setTypedQuery('')} />
        </>
      ) : (
        <EmptyCatalog />
      )}
    </View>
  );
}

function RunList({query, onClearQuery}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const filteredRuns = useSelector(selectFilteredRuns);
  const filters = useSelector(selectFilters);
  const chosenSort = useSelector(state => selectSettings(state).sort);
  const location = useLocationFix({minMovementM: MIN_MOVEMENT_M});
  const [isPulling, setIsPulling] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const position = location.fix;
  const sort = chosenSort === 'distance' && !position ? 'alpha' : chosenSort;
  const runs = useMemo(
    () => sortRuns(searchRuns(filteredRuns, query), sort, position),
    [filteredRuns, position, query, sort],
  );

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [filters, query, sort]);

  const openRun = useCallback(
    runId => navigation.navigate(ROUTES.runDetail, {runId}),
    [navigation],
  );
  const renderRun = useCallback(
    ({item}) => <RunRow run={item} position={position} style={styles.row} onPress={openRun} />,
    [openRun, position, styles],
  );

  async function handlePull() {
    setIsPulling(true);
    await dispatch(refreshCatalog());
    setIsPulling(false);
  }

  return (
    <FlashList
      ref={listRef}
      data={runs}
      keyExtractor={run => run.id}
      renderItem={renderRun}
      ListHeaderComponent={<SortBar sort={sort} runCount={runs.length} location={location} />}
      ListEmptyComponent={<NoMatchingRuns query={query} onClearQuery={onClearQuery} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom: tabBarHeight}}
      refreshing={isPulling}
      onRefresh={handlePull}
    />
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  row: {marginHorizontal: spacing.page, marginBottom: spacing.md - 2},
}));
