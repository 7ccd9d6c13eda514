import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';
import {MAX_GPX_SIZE_MB} from '../domain/gpx/gpxLimits';
import {AppText} from './AppText';
import {Button} from './Button';
import {MessageSheet} from './MessageSheet';
import {ProgressSheet} from './ProgressSheet';
import {Sheet} from './Sheet';

/** Shows the progress, the failure or the duplicate offer of a `gpxImport` from `useGpxImport`. */
export function GpxImportSheet({gpxImport}) {
  const {t} = useTranslation();
  const {fileName, progress, failureReason, existingTrack, dismiss} = gpxImport;
  const overline = t('tracks.import.action');

  if (failureReason) {
    return (
      <MessageSheet
        isVisible
        overline={overline}
        title={t('tracks.import.failureTitle')}
        icon={FileX}
        tone="danger"
        summary={t(`tracks.import.failures.${failureReason}`, {limit: MAX_GPX_SIZE_MB})}
        detail={t(`tracks.import.hints.${failureReason}`)}
        onClose={dismiss}
      />
    );
  }

  if (existingTrack) {
    const buttons = (
      <>
        <Button label={t('tracks.import.openExisting')} onPress={gpxImport.openExistingTrack} />
        <Button
          label={t('tracks.import.importAgain')}
          variant="secondary"
          onPress={gpxImport.importAgain}
        />
      </>
    );
    return (
      <Sheet
        isVisible
        overline={overline}
        title={t('tracks.import.duplicateTitle')}
        footer={buttons}
        onClose={dismiss}
      >
        <AppText color="textSecondary">
          {t('tracks.import.duplicateMessage', {name: existingTrack.name})}
        </AppText>
      </Sheet>
    );
  }

  return (
    <ProgressSheet
      progress={progress}
      overline={overline}
      title={t('tracks.import.progressTitle')}
      message={fileName}
      onCancel={dismiss}
    />
  );
}
