import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {sumField} from '../../domain/tracks/trackIntervals';
import {selectFavoriteRunIds} from '../../store/favoritesSlice';
import {selectTracks} from '../../store/tracksSlice';
import {BackupSheet} from './BackupSheet';
import {useBackup} from './useBackup';

export function BackupSection() {
  const {t} = useTranslation();
  const tracks = useSelector(selectTracks);
  const hasFavorites = useSelector(state => selectFavoriteRunIds(state).length > 0);
  const backup = useBackup();

  const hasTracks = tracks.length > 0;
  const hasContent = hasTracks || hasFavorites;
  const contents = [
    t('tracks.trackCount', {count: tracks.length}),
    t('tracks.photoCount', {count: sumField(tracks, 'photoCount')}),
  ];

  return (
    <Card title={t('tracks.backup.title')} detail={hasTracks ? contents.join(' · ') : null}>
      <AppText color="textSecondary">
        {t(hasContent ? 'tracks.backup.explanation' : 'tracks.backup.emptyExplanation')}
      </AppText>
      {hasContent ? (
        <Button
          icon={Share}
          label={t('tracks.backup.create.action')}
          size="small"
          onPress={backup.startBackup}
        />
      ) : null}
      <Button
        icon={ArchiveRestore}
        label={t('tracks.backup.restore.action')}
        variant="secondary"
        size="small"
        onPress={backup.startRestore}
      />
      <BackupSheet backup={backup} />
    </Card>
  );
}
