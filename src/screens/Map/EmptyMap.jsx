import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {FailurePage} from '../../components/FailurePage';
import {showToast} from '../../components/showToast';
import {refreshCatalog, selectIsCatalogRefreshing} from '../../store/catalogSlice';

/** The Map tab before the first catalog, when there is neither a region nor a run to show. */
export function EmptyMap() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const paddingBottom = useBottomTabBarHeight();
  const isRefreshing = useSelector(selectIsCatalogRefreshing);

  const retryDownload = () =>
    dispatch(refreshCatalog()).then(
      isLoaded => isLoaded || showToast(t('runs.catalogUnreachable'), 'error'),
    );

  return (
    <FailurePage
      icon={MapIcon}
      title={t('map.empty.title')}
      message={t('map.empty.message')}
      actionLabel={t('common.retry')}
      isBusy={isRefreshing}
      style={{paddingBottom}}
      onAction={retryDownload}
    />
  );
}
