import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useTrackOverlays} from '../hooks/useMapOverlays';
import {computeViewBounds} from '../map/viewBounds';
import {useTheme} from '../theme';
import {getActivityColors} from '../theme/activityColors';
import {TopoMap} from './TopoMap';
import {usePhotoMarkers} from './usePhotoMarkers';

// A descent usually follows the walk up, so it is drawn last.
const DRAWING_ORDER = ['unknown', 'lift', 'walk', 'rest', 'ride'];

function listMapSections(sections, descent, colors) {
  const activityColors = getActivityColors(colors);
  const isDimmed = section =>
    descent && (section.startIndex < descent.startIndex || section.endIndex > descent.endIndex);
  const sortedSections = DRAWING_ORDER.flatMap(activity =>
    sections.filter(section => section.activity === activity),
  );
  return [
    ...sortedSections.filter(isDimmed).map(section => ({...section, color: colors.textSecondary})),
    ...sortedSections
      .filter(section => !isDimmed(section))
      .map(section => ({...section, color: activityColors[section.activity]})),
  ];
}

/**
 * A finished track, colored by activity, with its photo pins. With a `descent` of the `analysis`,
 * it shows that descent and dims the rest. Other props go to `TopoMap`.
 */
export function TrackMap({track, analysis, photos, descent, ...mapProps}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {points, sections} = analysis;
  const mapSections = useMemo(
    () => listMapSections(sections, descent, colors),
    [sections, descent, colors],
  );
  const bounds = useMemo(
    () =>
      computeViewBounds(descent ? points.slice(descent.startIndex, descent.endIndex + 1) : points),
    [points, descent],
  );
  const overlays = useTrackOverlays(points, mapSections);
  const markers = usePhotoMarkers(photos);

  return (
    <TopoMap
      label={t('tracks.map.label', {name: track.name})}
      bounds={bounds}
      overlays={overlays}
      markers={markers}
      runId={track.runId}
      {...mapProps}
    />
  );
}
