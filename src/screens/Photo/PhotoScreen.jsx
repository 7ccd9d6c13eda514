import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from '../../components/AppText';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {DarkPage} from '../../components/DarkPage';
import {IconButton} from '../../components/IconButton';
import {showToast} from '../../components/showToast';
import {useFormatters} from '../../hooks/useFormatters';
import {useTrackPhotos} from '../../hooks/useTrackPhotos';
import {useServices} from '../../services/ServicesContext';
import {deletePhoto} from '../../store/photosSlice';
import {createStyleHook} from '../../theme';
import {PhotoPage} from './PhotoPage';

export function PhotoScreen({navigation, route}) {
  const {trackId, photoId} = route.params;
  const photos = useTrackPhotos(trackId);
  const isEmpty = photos?.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  return (
    <DarkPage>
      {photos?.length > 0 ? (
        <PhotoViewer photos={photos} initialPhotoId={photoId} onClose={() => navigation.goBack()} />
      ) : null}
    </DarkPage>
  );
}

function PhotoViewer({photos, initialPhotoId, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {views} = useServices();
  const {formatDate, formatTime} = useFormatters();
  const initialIndex = photos.findIndex(photo => photo.id === initialPhotoId);
  const [selectedIndex, setSelectedIndex] = useState(Math.max(initialIndex, 0));
  const [isConfirming, setIsConfirming] = useState(false);
  const [zoomedPhotoId, setZoomedPhotoId] = useState(null);
  // After the last photo is deleted, the one before it is shown.
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];

  async function handleDelete() {
    setIsConfirming(false);
    try {
      await dispatch(deletePhoto(photo));
    } catch {
      showToast(t('recording.photo.deleteFailed'), 'error');
    }
  }

  return (
    <>
      <View style={styles.header}>
        <IconButton icon={X} label={t('common.close')} variant="secondary" onPress={onClose} />
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {t('recording.photo.position', {number: index + 1, total: photos.length})}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.title}>
            {`${formatDate(photo.takenAtMs)} · ${formatTime(photo.takenAtMs)}`}
          </AppText>
        </View>
        <IconButton
          icon={Trash}
          label={t('recording.photo.delete')}
          variant="secondary"
          color="danger"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <views.Pager
        key={photos.length}
        initialIndex={index}
        isScrollEnabled={zoomedPhotoId !== photo.id}
        style={styles.pager}
        onIndexChange={setSelectedIndex}
      >
        {photos.map(({id, uri}, pageIndex) => (
          <View key={id} style={styles.pager}>
            {/* A decoded photo takes tens of megabytes, so only adjacent pages hold one. */}
            {Math.abs(pageIndex - index) <= 1 ? (
              <PhotoPage
                uri={uri}
                label={t('recording.photo.pin', {number: pageIndex + 1})}
                isZoomed={zoomedPhotoId === id}
                onZoomChange={isZoomed => setZoomedPhotoId(isZoomed ? id : null)}
              />
            ) : null}
          </View>
        ))}
      </views.Pager>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('recording.photo.deleteTitle')}
        message={t('recording.photo.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={handleDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  titles: {flex: 1},
  title: {textAlign: 'center'},
  pager: {flex: 1},
}));
