import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';
import {MessageSheet} from '../../components/MessageSheet';
import {ProgressSheet} from '../../components/ProgressSheet';

/** Shows the progress or the outcome of a `backup` from `useBackup`. */
export function BackupSheet({backup}) {
  const {t} = useTranslation();
  const {operation, progress, outcome, dismiss} = backup;
  const overline = t('tracks.backup.title');

  if (outcome === null) {
    return (
      <ProgressSheet
        progress={progress}
        overline={overline}
        title={t(`tracks.backup.${operation}.progressTitle`)}
        message={t('tracks.backup.progressMessage')}
        onCancel={dismiss}
      />
    );
  }

  const {failureReason, restoredCount, existingCount, favoriteCount} = outcome;
  const details = [
    existingCount > 0 && t('tracks.backup.restore.existingCount', {count: existingCount}),
    favoriteCount > 0 && t('tracks.backup.restore.favoriteCount', {count: favoriteCount}),
  ];
  const content = failureReason
    ? {
        icon: FileX,
        tone: 'danger',
        title: t(`tracks.backup.${operation}.failureTitle`),
        summary: t(`tracks.backup.${operation}.failures.${failureReason}`),
        detail: t('tracks.backup.unchanged'),
      }
    : {
        icon: Check,
        tone: 'success',
        title: t('tracks.backup.restore.doneTitle'),
        summary: t('tracks.backup.restore.restoredCount', {count: restoredCount}),
        detail: details.filter(Boolean).join(' ') || null,
      };
  return <MessageSheet isVisible overline={overline} {...content} onClose={dismiss} />;
}
