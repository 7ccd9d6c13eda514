import Binoculars from 'lucide-react-native/icons/binoculars';
import Camera from 'lucide-react-native/icons/camera';
import List from 'lucide-react-native/icons/list';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {InstrumentContent} from '../../components/instruments/InstrumentContent';
import {InstrumentPage} from '../../components/instruments/InstrumentPage';
import {MissingFixState} from '../../components/instruments/MissingFixState';
import {usePeakSightings} from '../../hooks/usePeakSightings';
import {usePermission} from '../../hooks/usePermission';
import {useRecentFix} from '../../hooks/useRecentFix';
import {refreshPeaksIfMissing} from '../../store/peaksSlice';
import {ListNotice} from './ListNotice';
import {PeakCamera} from './PeakCamera';
import {PeakList} from './PeakList';
import {useHasCompass} from './useHasCompass';

/** Asks for the camera once per visit, as soon as `isNeeded`. Returns whether it is granted. */
function useCameraPermission(isNeeded) {
  const {status, isGranted, request} = usePermission('camera');
  const hasAskedRef = useRef(false);

  useEffect(() => {
    if (isNeeded && status === 'denied' && !hasAskedRef.current) {
      hasAskedRef.current = true;
      request();
    }
  }, [isNeeded, request, status]);

  return isGranted;
}

export function PeakFinderScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const location = useRecentFix();
  const sightings = usePeakSightings(location.fix);
  const hasCompass = useHasCompass();
  const hasPeaks = sightings !== null && sightings.length > 0;
  const isCameraGranted = useCameraPermission(hasPeaks && hasCompass);
  const [hasCamera, setHasCamera] = useState(true);
  const [prefersList, setPrefersList] = useState(false);
  const handleCameraUnavailable = useCallback(() => setHasCamera(false), []);

  useEffect(() => {
    dispatch(refreshPeaksIfMissing());
  }, [dispatch]);

  const title = t('tools.peakFinder.title');
  if (location.fix !== null && sightings === null) {
    // The peaks load from SQLite during the page's transition.
    return <InstrumentPage title={title} />;
  }
  if (!hasPeaks) {
    return (
      <InstrumentPage title={title}>
        <InstrumentContent>
          {location.fix === null ? (
            <MissingFixState location={location} purpose={t('tools.peakFinder.locationPurpose')} />
          ) : (
            <EmptyState
              icon={Binoculars}
              title={t('tools.peakFinder.noneInRange.title')}
              message={t('tools.peakFinder.noneInRange.message')}
            />
          )}
        </InstrumentContent>
      </InstrumentPage>
    );
  }

  const canShowCamera = hasCompass && hasCamera && isCameraGranted;
  const viewToggle = canShowCamera ? (
    <IconButton
      icon={prefersList ? Camera : List}
      label={t(prefersList ? 'tools.peakFinder.showCamera' : 'tools.peakFinder.showList')}
      onPress={() => setPrefersList(!prefersList)}
    />
  ) : null;

  if (canShowCamera && !prefersList) {
    const camera = (
      <PeakCamera
        sightings={sightings}
        hasAltitude={location.fix.altM !== null}
        onUnavailable={handleCameraUnavailable}
      />
    );
    return <InstrumentPage title={title} headerAction={viewToggle} backdrop={camera} />;
  }
  return (
    <InstrumentPage title={title} headerAction={viewToggle}>
      <PeakList
        sightings={sightings}
        notice={<ListNotice hasCompass={hasCompass} hasCamera={hasCamera} />}
      />
    </InstrumentPage>
  );
}
