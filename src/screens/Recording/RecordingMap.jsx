import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FollowMap} from '../../components/FollowMap';
import {usePhotoMarkers} from '../../components/usePhotoMarkers';
import {useLiveTrackOverlays, useRunOverlays} from '../../hooks/useMapOverlays';
import {useRun} from '../../hooks/useRun';
import {computeViewBounds} from '../../map/viewBounds';

/** The open track, its photos and its linked run around the user's position. */
export function RecordingMap({track, points, photos, signal, insets}) {
  const {t} = useTranslation();
  const {run} = useRun(track.runId);
  const runOverlays = useRunOverlays(run);
  const trackOverlays = useLiveTrackOverlays(points);
  const markers = usePhotoMarkers(photos);
  // The array keeps its identity while it grows, so this is not computed again for each point.
  const boundsWithoutFix = useMemo(
    () => computeViewBounds(points) ?? computeViewBounds(run?.geometry ?? []),
    [points, run],
  );

  return (
    <FollowMap
      label={t('recording.mapLabel')}
      fix={signal.fix}
      isStale={signal.quality === 'none'}
      bounds={boundsWithoutFix}
      // The overview of the region may lie under the top controls, or it would shrink to a dot.
      insets={signal.fix || boundsWithoutFix ? insets : {bottom: insets.bottom}}
      overlays={[...runOverlays, ...trackOverlays]}
      markers={markers}
      runId={track.runId}
    />
  );
}
