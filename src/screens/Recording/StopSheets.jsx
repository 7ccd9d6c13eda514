import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {TrackNameSheet} from '../../components/TrackNameSheet';
import {useFormatters} from '../../hooks/useFormatters';

/** The name prompt, or the offer to discard. Closing either one takes back the Stop. */
export function StopSheets({track, hasPhotos, stopFlow}) {
  const {t} = useTranslation();
  const {formatDistance, formatDuration} = useFormatters();
  const {outcome, undoStop, discard, saveName} = stopFlow;
  const undoLabel = t(
    outcome?.wasRecording ? 'recording.finish.continue' : 'recording.finish.back',
  );

  return (
    <>
      <TrackNameSheet
        isVisible={Boolean(outcome?.suggestedName)}
        overline={`${formatDistance(track.distanceM)} · ${formatDuration(track.durationS / 60)}`}
        title={t('recording.finish.title')}
        initialName={outcome?.suggestedName}
        size="glove"
        onSave={saveName}
        onClose={undoStop}
      >
        <Button label={undoLabel} variant="secondary" size="glove" onPress={undoStop} />
      </TrackNameSheet>
      <ConfirmSheet
        isVisible={outcome?.suggestedName === null}
        title={t('recording.tooShort.title')}
        message={t(`recording.tooShort.${hasPhotos ? 'messageWithPhotos' : 'message'}`)}
        confirmLabel={t('recording.tooShort.discard')}
        cancelLabel={undoLabel}
        isDestructive
        size="glove"
        onConfirm={discard}
        onClose={undoStop}
      />
    </>
  );
}
