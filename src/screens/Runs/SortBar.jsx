import FlaskConical from 'lucide-react-native/icons/flask-conical';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Pill} from '../../components/Pill';
import {selectRegion} from '../../store/catalogSlice';
import {updateSettings} from '../../store/settingsSlice';
import {createStyleHook, useTheme} from '../../theme';
import {DistanceHint} from './DistanceHint';

const SORTS = ['alpha', 'distance', 'duration'];

export function SortBar({sort, runCount, location}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const dispatch = useDispatch();
  const isSample = useSelector(state => selectRegion(state).isSample);
  const unavailableSort = location.fix ? null : 'distance';

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t('runs.sortBy')} style={styles.pills}>
          {SORTS.map(option => (
            <Pill
              key={option}
              role="radio"
              label={t(`runs.sort.${option}`)}
              isSelected={option === sort}
              isDisabled={option === unavailableSort}
              onPress={() => dispatch(updateSettings({sort: option}))}
            />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary">
          {t('runs.count', {count: runCount})}
        </AppText>
      </View>
      {location.fix ? null : <DistanceHint location={location} />}
      {isSample ? (
        <View style={styles.sampleNote}>
          <FlaskConical size={16} color={colors.warning} />
          <AppText variant="caption" color="warning" style={styles.sampleText}>
            {t('runs.sampleData')}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  container: {paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  pills: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm},
  sampleNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  sampleText: {flex: 1},
}));
