import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {RecordingBanner} from '../../components/RecordingBanner';
import {MAX_FIX_ACCURACY_M} from '../../domain/navigation/navigationState';
import {useFormatters} from '../../hooks/useFormatters';
import {usePermission} from '../../hooks/usePermission';

/** The most urgent notice about the position, or else the recording's notice. */
export function NavigationBanner({routeKind, location, isStale, navigationState}) {
  const {t} = useTranslation();
  const {formatDistance, formatTime} = useFormatters();
  const {openSettings} = usePermission('location');
  const {fix, isGranted, isUnavailable} = location;
  const {status, offsetM} = navigationState;
  const distance = formatDistance(offsetM);

  if (!isGranted) {
    return (
      <Banner
        icon={LocateOff}
        tone="warning"
        message={t('map.navigation.noPermission')}
        actionLabel={t('common.openSettings')}
        onAction={openSettings}
      />
    );
  }
  if (!fix) {
    return isUnavailable ? (
      <Banner icon={LocateOff} tone="warning" message={t('map.locationOff')} />
    ) : (
      <Banner icon={SatelliteDish} message={t('map.waitingForPosition')} />
    );
  }
  if (isStale) {
    const message = t('map.navigation.stale', {time: formatTime(fix.timestampMs)});
    return <Banner icon={SatelliteDish} tone="warning" message={message} />;
  }
  if (status === 'offRoute') {
    const message = t(`map.navigation.offRoute.${routeKind}`, {distance});
    return <Banner icon={TriangleAlert} tone="danger" message={message} />;
  }
  if (status !== 'far' && fix.accuracyM > MAX_FIX_ACCURACY_M) {
    const message = t('map.navigation.weakSignal', {distance: formatDistance(fix.accuracyM)});
    return <Banner icon={SatelliteDish} tone="warning" message={message} />;
  }
  return (
    <>
      {status === 'far' || status === 'approaching' ? (
        <Banner icon={MapPin} message={t(`map.navigation.far.${routeKind}`, {distance})} />
      ) : null}
      <RecordingBanner />
    </>
  );
}
