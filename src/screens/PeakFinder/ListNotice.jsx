import CameraOff from 'lucide-react-native/icons/camera-off';
import Compass from 'lucide-react-native/icons/compass';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {usePermission} from '../../hooks/usePermission';

/** Says why the list replaces the camera view. It is empty if the user chose the list. */
export function ListNotice({hasCompass, hasCamera}) {
  const {t} = useTranslation();
  const {status, isGranted, request, openSettings} = usePermission('camera');

  if (!hasCompass) {
    return <Banner icon={Compass} message={t('tools.peakFinder.noCompass')} />;
  }
  if (!hasCamera) {
    return <Banner icon={CameraOff} message={t('tools.peakFinder.noCamera')} />;
  }
  if (isGranted) {
    return null;
  }
  const isBlocked = status === 'blocked';
  return (
    <Banner
      icon={CameraOff}
      message={t('tools.peakFinder.noCameraPermission')}
      actionLabel={t(isBlocked ? 'common.openSettings' : 'tools.peakFinder.allowCamera')}
      onAction={isBlocked ? openSettings : request}
    />
  );
}
