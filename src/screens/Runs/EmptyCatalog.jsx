import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {showToast} from '../../components/showToast';
import {Skeleton} from '../../components/Skeleton';
import {refreshCatalog, selectIsCatalogRefreshing} from '../../store/catalogSlice';
import {createStyleHook, useTheme} from '../../theme';

const SKELETON_ROW_KEYS = [1, 2, 3, 4, 5, 6];

/** The list's skeleton during the first download, and Retry when that has failed. */
export function EmptyCatalog() {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const tabBarHeight = useBottomTabBarHeight();
  const isRefreshing = useSelector(selectIsCatalogRefreshing);

  async function handleRetry() {
    if (!(await dispatch(refreshCatalog()))) {
      showToast(t('runs.catalogUnreachable'), 'error');
    }
  }

  if (isRefreshing) {
    return <RunListSkeleton />;
  }
  return (
    <ScrollView contentContainerStyle={[styles.fill, {paddingBottom: tabBarHeight}]}>
      <EmptyState
        icon={CloudOff}
        title={t('runs.emptyCatalog')}
        actionLabel={t('common.retry')}
        onAction={handleRetry}
      />
    </ScrollView>
  );
}

function RunListSkeleton() {
  const {t} = useTranslation();
  const {radii} = useTheme();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton height={48} radius={radii.pill} />
      <Skeleton width={240} height={36} radius={radii.pill} />
      {SKELETON_ROW_KEYS.map(key => (
        <Card key={key} style={styles.row}>
          <Skeleton width={100} height={100} radius={radii.thumbnail} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={18} />
            <Skeleton width="50%" height={12} />
            <Skeleton width="85%" height={16} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  fill: {flexGrow: 1},
  skeleton: {flex: 1, gap: spacing.md, paddingHorizontal: spacing.page, overflow: 'hidden'},
  row: {flexDirection: 'row', alignItems: 'center', padding: spacing.sm},
  lines: {flex: 1, gap: spacing.md},
}));
