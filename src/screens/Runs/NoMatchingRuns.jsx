import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {searchRuns} from '../../domain/runs/search';
import {clearFilters, selectIndexedRuns} from '../../store/runListSlice';

/** Names what emptied the list, the query or the filters, and offers to clear it. */
export function NoMatchingRuns({query, onClearQuery}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const allRuns = useSelector(selectIndexedRuns);

  if (searchRuns(allRuns, query).length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('runs.noSearchMatch', {query: query.trim()})}
        message={t('runs.noSearchMatchHint')}
        actionLabel={t('runs.showAll')}
        onAction={onClearQuery}
      />
    );
  }
  return (
    <EmptyState
      icon={SlidersHorizontal}
      title={t('runs.noFilterMatch')}
      actionLabel={t('runs.filters.clear')}
      onAction={() => dispatch(clearFilters())}
    />
  );
}
