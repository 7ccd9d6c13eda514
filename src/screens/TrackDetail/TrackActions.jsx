import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ActionBar} from '../../components/ActionBar';
import {DeleteTrackSheet} from '../../components/DeleteTrackSheet';
import {IconButton} from '../../components/IconButton';
import {TrackNameSheet} from '../../components/TrackNameSheet';
import {renameTrack} from '../../store/tracksSlice';
import {EmailButton} from './EmailButton';

export function TrackActions({track, onDelete}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);

  async function handleRename(name) {
    await dispatch(renameTrack(track.id, name));
    closeSheet();
  }

  function handleDelete() {
    closeSheet();
    onDelete();
  }

  return (
    <ActionBar>
      <IconButton
        icon={Pencil}
        label={t('tracks.rename.action')}
        variant="secondary"
        size="medium"
        onPress={() => setOpenSheet('rename')}
      />
      <IconButton
        icon={Trash}
        label={t('tracks.delete.action')}
        variant="secondary"
        size="medium"
        color="danger"
        onPress={() => setOpenSheet('delete')}
      />
      <EmailButton track={track} />
      <TrackNameSheet
        isVisible={openSheet === 'rename'}
        title={t('tracks.rename.title')}
        initialName={track.name}
        onSave={handleRename}
        onClose={closeSheet}
      />
      {openSheet === 'delete' ? (
        <DeleteTrackSheet track={track} onConfirm={handleDelete} onClose={closeSheet} />
      ) : null}
    </ActionBar>
  );
}
