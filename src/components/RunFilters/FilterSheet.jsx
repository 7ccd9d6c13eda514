import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  countActiveFilters,
  countRunsHiddenAsUnknown,
  filterRuns,
  LONG_RUN_LIMIT_KM,
  SHORT_RUN_LIMIT_KM,
} from '../../domain/runs/filters';
import {searchRuns} from '../../domain/runs/search';
import {
  changeFilters,
  clearFilters,
  selectFilters,
  selectIndexedRuns,
  selectUserLists,
} from '../../store/runListSlice';
import {createStyleHook} from '../../theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {DifficultyDot} from '../DifficultyBadge';
import {Pill} from '../Pill';
import {Sheet} from '../Sheet';

const LIST_FILTERS = [
  {name: 'difficulties', values: ['easy', 'medium', 'hard'], labelKey: 'common.difficulty'},
  {name: 'ascentTypes', values: ['foot', 'lift'], labelKey: 'runs.ascentType'},
  {name: 'sleds', values: ['sled', 'bob'], labelKey: 'runs.sled'},
  {name: 'lengths', values: ['short', 'medium', 'long'], labelKey: 'runs.filters.length'},
];
const FLAG_FILTERS = ['isFloodlit', 'isFavorite', 'isSavedOffline'];
const LENGTH_LIMITS = {shortKm: SHORT_RUN_LIMIT_KM, longKm: LONG_RUN_LIMIT_KM};

function toggleValue(values, value) {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

export function FilterSheet({query, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const userLists = useSelector(selectUserLists);
  const searchedRuns = searchRuns(useSelector(selectIndexedRuns), query);

  const runCount = filterRuns(searchedRuns, filters, userLists).length;
  const unknownCount = countRunsHiddenAsUnknown(searchedRuns, filters, userLists);

  const footer = (
    <>
      {unknownCount > 0 ? (
        <AppText variant="caption" color="textSecondary">
          {t('runs.filters.hiddenAsUnknown', {count: unknownCount})}
        </AppText>
      ) : null}
      <View style={styles.buttons}>
        <Button
          label={t('runs.filters.reset')}
          variant="secondary"
          isDisabled={countActiveFilters(filters) === 0}
          onPress={() => dispatch(clearFilters())}
        />
        <Button
          label={t('runs.filters.showRuns', {count: runCount})}
          style={styles.showButton}
          onPress={onClose}
        />
      </View>
    </>
  );

  return (
    <Sheet
      isVisible
      overline={t('runs.filters.title')}
      title={t('runs.filters.heading')}
      footer={footer}
      onClose={onClose}
    >
      {LIST_FILTERS.map(({name, values, labelKey}) => (
        <PillGroup key={name} title={t(`runs.filters.${name}`)}>
          {values.map(value => (
            <Pill
              key={value}
              label={t(`${labelKey}.${value}`, LENGTH_LIMITS)}
              leading={name === 'difficulties' ? <DifficultyDot difficulty={value} /> : null}
              isSelected={filters[name].includes(value)}
              onPress={() => dispatch(changeFilters({[name]: toggleValue(filters[name], value)}))}
            />
          ))}
        </PillGroup>
      ))}
      <PillGroup title={t('runs.filters.only')}>
        {FLAG_FILTERS.map(name => (
          <Pill
            key={name}
            label={t(`runs.filters.${name}`)}
            isSelected={filters[name]}
            onPress={() => dispatch(changeFilters({[name]: !filters[name]}))}
          />
        ))}
      </PillGroup>
    </Sheet>
  );
}

function PillGroup({title, children}) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title}>
      <AppText variant="overline" color="textSecondary">
        {title}
      </AppText>
      <View style={styles.pills}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  pills: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  showButton: {flex: 1},
}));
