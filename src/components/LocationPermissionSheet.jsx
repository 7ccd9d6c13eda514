import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {usePermission} from '../hooks/usePermission';
import {LocationPermissionPrompt} from './LocationPermissionPrompt';
import {Sheet} from './Sheet';

/** The location explanation as a sheet, which closes once the permission is granted. */
export function LocationPermissionSheet({isVisible, onClose}) {
  const {t} = useTranslation();
  const {isGranted} = usePermission('location');

  useEffect(() => {
    if (isVisible && isGranted) {
      onClose();
    }
  }, [isGranted, isVisible, onClose]);

  return (
    <Sheet isVisible={isVisible} title={t('common.location.title')} onClose={onClose}>
      <LocationPermissionPrompt />
    </Sheet>
  );
}
