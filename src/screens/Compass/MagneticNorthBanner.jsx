import LocateOff from 'lucide-react-native/icons/locate-off';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {usePermission} from '../../hooks/usePermission';

export function MagneticNorthBanner() {
  const {t} = useTranslation();
  const {status, request, openSettings} = usePermission('location');
  const actionsByStatus = {
    denied: {actionLabel: t('common.location.allow'), onAction: request},
    blocked: {actionLabel: t('common.openSettings'), onAction: openSettings},
  };
  return (
    <Banner
      icon={LocateOff}
      message={t('tools.compass.needsPosition')}
      {...actionsByStatus[status]}
    />
  );
}
