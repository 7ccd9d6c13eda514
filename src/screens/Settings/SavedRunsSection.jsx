import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {InfoRow} from '../../components/InfoRow';
import {useFormatters} from '../../hooks/useFormatters';
import {selectSavedRuns} from '../../store/offlineSlice';
import {SavedRunRow} from './SavedRunRow';

export function SavedRunsSection() {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const savedRuns = useSelector(selectSavedRuns);
  const totalBytes = savedRuns.reduce((sum, savedRun) => sum + savedRun.sizeBytes, 0);

  return (
    <Card
      title={t('map.offline.sectionTitle')}
      detail={savedRuns.length > 1 ? formatBytes(totalBytes) : null}
    >
      {savedRuns.length === 0 ? (
        <InfoRow
          icon={Download}
          title={t('map.offline.empty')}
          message={t('map.offline.emptyHint')}
        />
      ) : (
        savedRuns.map(savedRun => <SavedRunRow key={savedRun.runId} savedRun={savedRun} />)
      )}
    </Card>
  );
}
