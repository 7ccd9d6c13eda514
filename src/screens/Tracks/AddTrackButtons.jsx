import CircleDot from 'lucide-react-native/icons/circle-dot';
import FileDown from 'lucide-react-native/icons/file-down';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';

/** The two ways to get a track. */
export function AddTrackButtons({hasOpenTrack, onRecord, onImport}) {
  const {t} = useTranslation();
  return (
    <>
      <Button
        icon={CircleDot}
        label={t(hasOpenTrack ? 'tracks.add.openRecording' : 'tracks.add.record')}
        onPress={onRecord}
      />
      <Button
        icon={FileDown}
        label={t('tracks.import.action')}
        variant="secondary"
        onPress={onImport}
      />
    </>
  );
}
