import CloudOff from 'lucide-react-native/icons/cloud-off';
import Scan from 'lucide-react-native/icons/scan';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {MapChip} from '../../components/MapChip';
import {FilterButton} from '../../components/RunFilters/FilterButton';
import {SledMark} from '../../components/SledMark';
import {useIsConnected} from '../../hooks/useIsConnected';
import {selectRunSummaries} from '../../store/catalogSlice';
import {clearFilters} from '../../store/runListSlice';
import {createStyleHook} from '../../theme';

function MapNotice({shownCount}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isConnected = useIsConnected();
  const [isDismissed, setIsDismissed] = useState(false);

  if (shownCount === 0) {
    return (
      <Banner
        icon={SlidersHorizontal}
        message={t('runs.noFilterMatch')}
        actionLabel={t('runs.filters.clear')}
        onAction={() => dispatch(clearFilters())}
      />
    );
  }
  if (isConnected || isDismissed) {
    return null;
  }
  return (
    <Banner
      icon={CloudOff}
      message={t('map.noConnection')}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

/** The run count, the map's buttons and its notice. */
export function MapHeader({shownCount, onShowAll, onLayout}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const totalCount = useSelector(state => selectRunSummaries(state).length);

  const countText =
    shownCount === totalCount
      ? t('runs.count', {count: totalCount})
      : t('map.filteredRunCount', {shown: shownCount, total: totalCount});

  return (
    <View style={[styles.header, {paddingTop: insets.top}]} onLayout={onLayout}>
      <View style={styles.row}>
        <MapChip icon={SledMark} text={countText} />
        <View style={styles.buttons}>
          <IconButton icon={Scan} label={t('runs.showAll')} onPress={onShowAll} />
          <FilterButton />
        </View>
      </View>
      <MapNotice shownCount={shownCount} />
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  header: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.page,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none'},
  buttons: {marginLeft: 'auto', flexDirection: 'row', gap: spacing.sm},
}));
