import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../navigation/routes';
import {PhotoPin} from './PhotoPin';

/** Returns a map marker, which opens the viewer, for each of `useTrackPhotos` that has a position. */
export function usePhotoMarkers(photos) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return useMemo(() => {
    const markers = (photos ?? []).map(({id, trackId, lat, lon, uri}, index) => ({
      id,
      position: {lat, lon},
      label: t('recording.photo.pin', {number: index + 1}),
      content: <PhotoPin uri={uri} />,
      onPress: () => navigation.navigate(ROUTES.photo, {trackId, photoId: id}),
    }));
    return markers.filter(marker => marker.position.lat !== null);
  }, [navigation, photos, t]);
}
