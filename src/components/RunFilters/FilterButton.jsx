import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {countActiveFilters} from '../../domain/runs/filters';
import {selectFilters} from '../../store/runListSlice';
import {createStyleHook} from '../../theme';
import {FilterSheet} from './FilterSheet';

/** Opens the filter sheet and counts the active filters. `query` narrows the sheet's run count. */
export function FilterButton({query = ''}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const activeCount = useSelector(state => countActiveFilters(selectFilters(state)));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isActive = activeCount > 0;

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={isActive ? t('runs.filters.active', {activeCount}) : t('runs.filters.title')}
        onPress={() => setIsSheetVisible(true)}
      >
        {isActive ? (
          <View style={styles.badge}>
            <AppText variant="tiny" color="onAccent">
              {activeCount}
            </AppText>
          </View>
        ) : null}
      </IconButton>
      {isSheetVisible ? (
        <FilterSheet query={query} onClose={() => setIsSheetVisible(false)} />
      ) : null}
    </>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
