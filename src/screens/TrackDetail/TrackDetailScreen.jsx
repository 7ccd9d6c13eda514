import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Navigation from 'lucide-react-native/icons/navigation';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FailurePage} from '../../components/FailurePage';
import {HeroPage} from '../../components/HeroPage';
import {IconButton} from '../../components/IconButton';
import {Skeleton} from '../../components/Skeleton';
import {useTrackAnalysis} from '../../hooks/useTrackAnalysis';
import {useTrackPhotos} from '../../hooks/useTrackPhotos';
import {ROUTES} from '../../navigation/routes';
import {selectTrack} from '../../store/tracksSlice';
import {useTheme} from '../../theme';
import {ActivityProfileCard} from './ActivityProfileCard';
import {DescentsCard} from './DescentsCard';
import {PhotoStrip} from './PhotoStrip';
import {TrackActions} from './TrackActions';
import {TrackFacts} from './TrackFacts';
import {TrackHero} from './TrackHero';

/** After an import, `skippedPointCount` is the number of the file's points that were left out. */
export function TrackDetailScreen({navigation, route}) {
  const {trackId, skippedPointCount = 0} = route.params;
  const {t} = useTranslation();
  const {radii} = useTheme();
  // A deleted track stays on the page while the page slides away.
  const [deletedTrack, setDeletedTrack] = useState(null);
  const track = useSelector(state => selectTrack(state, trackId)) ?? deletedTrack;
  const {analysis, hasFailed, retry} = useTrackAnalysis(trackId);
  const photos = useTrackPhotos(trackId);

  const openMap = descentIndex => navigation.navigate(ROUTES.trackMap, {trackId, descentIndex});

  function handleDelete() {
    setDeletedTrack(track);
    navigation.goBack();
  }

  if (!track) {
    return (
      <FailurePage
        icon={SearchX}
        title={t('tracks.missing')}
        actionLabel={t('common.back')}
        onAction={() => navigation.goBack()}
      />
    );
  }

  const hero = (
    <TrackHero
      track={track}
      analysis={analysis}
      hasFailed={hasFailed}
      photos={photos}
      onOpenMap={() => openMap()}
    />
  );

  return (
    <HeroPage
      key={trackId}
      title={track.name}
      hero={hero}
      headerAction={
        <IconButton icon={Maximize2} label={t('tracks.map.open')} onPress={() => openMap()} />
      }
      footer={<TrackActions track={track} onDelete={handleDelete} />}
    >
      {skippedPointCount > 0 ? (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t('tracks.import.skippedPoints', {count: skippedPointCount})}
        />
      ) : null}
      {hasFailed ? (
        <Button label={t('common.retry')} variant="secondary" size="small" onPress={retry} />
      ) : null}
      {track.pointCount > 1 && !hasFailed ? (
        <Button
          icon={Navigation}
          label={t('tracks.follow')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate(ROUTES.navigation, {trackId})}
        />
      ) : null}
      {analysis === null && !hasFailed ? <Skeleton height={270} radius={radii.card} /> : null}
      {analysis ? <ActivityProfileCard analysis={analysis} /> : null}
      {analysis?.descents.length > 0 ? (
        <DescentsCard analysis={analysis} onSelect={openMap} />
      ) : null}
      {photos?.length > 0 ? (
        <PhotoStrip
          photos={photos}
          onSelect={photo => navigation.navigate(ROUTES.photo, {trackId, photoId: photo.id})}
        />
      ) : null}
      <TrackFacts track={track} />
    </HeroPage>
  );
}
