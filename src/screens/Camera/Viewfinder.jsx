import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {PhotoThumbnail} from '../../components/PhotoThumbnail';
import {showToast} from '../../components/showToast';
import {Touchable} from '../../components/Touchable';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useLocationFix} from '../../hooks/useLocationFix';
import {useTrackPhotos} from '../../hooks/useTrackPhotos';
import {ROUTES} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import {addPhoto} from '../../store/photosSlice';
import {createStyleHook, useTheme} from '../../theme';

const SHUTTER_SIZE = 84;
const PHOTO_ASPECT_RATIO = 3 / 4;

/** The camera's picture with its controls. Each photo is added to the open track at once. */
export function Viewfinder({trackId, onUnavailable, onDone}) {
  const {t} = useTranslation();
  const {colors, touchTargets} = useTheme();
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {haptics, views} = useServices();
  const isActive = useIsScreenActive();
  const photos = useTrackPhotos(trackId) ?? [];
  const cameraRef = useRef(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const [hasCaptured, setHasCaptured] = useState(false);
  // Keeps fixes coming for the geotag while the track is paused.
  useLocationFix({minMovementM: Infinity});
  const latestPhoto = photos[photos.length - 1];

  async function takePhoto() {
    setIsCapturing(true);
    haptics.trigger('impact');
    try {
      await dispatch(addPhoto(await cameraRef.current.capturePhoto()));
      setHasCaptured(true);
    } catch {
      showToast(t('recording.camera.failed'), 'error');
    } finally {
      setIsCapturing(false);
    }
  }

  return (
    <>
      <View style={styles.hint}>
        <MapPin size={16} color={colors.accentText} />
        <AppText aria-live="polite" variant="captionStrong" style={styles.hintText}>
          {hasCaptured && latestPhoto
            ? t('recording.camera.saved', {number: photos.length})
            : t('recording.camera.hint')}
        </AppText>
      </View>
      <View style={styles.stage}>
        <View style={[styles.frame, isCapturing && styles.capturing]}>
          <views.CameraView
            ref={cameraRef}
            isActive={isActive}
            style={StyleSheet.absoluteFill}
            onUnavailable={onUnavailable}
          />
        </View>
      </View>
      <View style={styles.controls}>
        <View style={styles.thumbnail}>
          {latestPhoto ? (
            <Touchable
              aria-label={t('recording.camera.latest')}
              onPress={() => navigation.navigate(ROUTES.photo, {trackId, photoId: latestPhoto.id})}
            >
              <PhotoThumbnail uri={latestPhoto.uri} size={touchTargets.glove} />
            </Touchable>
          ) : null}
        </View>
        <Touchable
          aria-label={t('recording.camera.shutter')}
          isDisabled={isCapturing}
          style={styles.shutter}
          onPress={takePhoto}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <IconButton
          icon={Check}
          label={t('recording.camera.done')}
          variant={hasCaptured ? 'primary' : 'secondary'}
          size="glove"
          isDisabled={isCapturing}
          onPress={onDone}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing, touchTargets}) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  hintText: {flexShrink: 1},
  stage: {flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm},
  frame: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  capturing: {opacity: 0.5},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xl,
    paddingHorizontal: spacing.xxl,
  },
  thumbnail: {width: touchTargets.glove},
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.white,
    borderRadius: radii.pill,
  },
  shutterDisc: {flex: 1, borderRadius: radii.pill, backgroundColor: colors.white},
}));
