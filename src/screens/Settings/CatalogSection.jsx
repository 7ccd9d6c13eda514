import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {InfoRow} from '../../components/InfoRow';
import {showToast} from '../../components/showToast';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {
  refreshCatalog,
  selectCatalogMeta,
  selectIsCatalogRefreshing,
  selectRunSummaries,
} from '../../store/catalogSlice';

const MINUTE_MS = 60_000;

export function CatalogSection() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatAge} = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  const meta = useSelector(selectCatalogMeta);
  const runCount = useSelector(state => selectRunSummaries(state).length);
  const isRefreshing = useSelector(selectIsCatalogRefreshing);

  function describeCatalog() {
    const fetchedAtMs = Date.parse(meta.fetchedAt);
    const age =
      nowMs - fetchedAtMs < MINUTE_MS
        ? t('settings.catalog.justNow')
        : formatAge(fetchedAtMs, nowMs);
    return `${t('runs.count', {count: runCount})} · ${t('settings.catalog.updated', {age})}`;
  }

  async function handleUpdate() {
    if (await dispatch(refreshCatalog())) {
      showToast(t('settings.catalog.current'), 'success');
    } else {
      showToast(t('runs.catalogUnreachable'), 'error');
    }
  }

  return (
    <Card title={t('settings.catalog.title')}>
      <InfoRow
        icon={MountainSnow}
        title={meta ? meta.region.name : t('settings.catalog.missing')}
        message={meta ? describeCatalog() : null}
      />
      <Button
        label={t('settings.catalog.update')}
        icon={RefreshCw}
        variant="secondary"
        size="small"
        isBusy={isRefreshing}
        onPress={handleUpdate}
      />
    </Card>
  );
}
