import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {FollowMap} from '../../components/FollowMap';
import {usePhotoMarkers} from '../../components/usePhotoMarkers';
import {useLiveTrackOverlays, useRunOverlays} from '../../hooks/useMapOverlays';
import {useRun} from '../../hooks/useRun';
import {computeViewBounds} from '../../map/viewBounds';
import {selectRegion} from '../../store/catalogSlice';

/** The open track, its photos and its linked run around the user's position. */
export function RecordingMap({track, points, photos, signal, insets}) {
  const {t} = useTranslation();
  const {run} = useRun(track.runId);
  const region = useSelector(selectRegion);
  const runOverlays = useRunOverlays(run);
  const trackOverlays = useLiveTrackOverlays(points);
  const markers = usePhotoMarkers(photos);
  // The array keeps its identity while it grows, so this is not computed again for each point.
  const boundsWithoutFix = useMemo(
    () => computeViewBounds(points) ?? computeViewBounds(run?.geometry ?? []) ?? region?.bounds,
    [points, region, run],
  );

  return (
    <FollowMap
      label={t('recording.mapLabel')}
      fix={signal.fix}
      isStale={signal.quality === 'none'}
      bounds={boundsWithoutFix ?? null}
      insets={insets}
      overlays={[...runOverlays, ...trackOverlays]}
      markers={markers}
      runId={track.runId}
    />
  );
}
