import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {deleteTrack} from '../store/tracksSlice';
import {ConfirmSheet} from './ConfirmSheet';
import {showToast} from './showToast';

/** Asks whether to delete `track`. On confirmation it calls `onConfirm` and deletes it. */
export function DeleteTrackSheet({track, onConfirm, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const messageKey = track.photoCount > 0 ? 'messageWithPhotos' : 'message';

  function handleConfirm() {
    onConfirm();
    dispatch(deleteTrack(track.id)).catch(() => showToast(t('tracks.delete.failed'), 'error'));
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('tracks.delete.title')}
      message={t(`tracks.delete.${messageKey}`, {name: track.name, count: track.photoCount})}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
