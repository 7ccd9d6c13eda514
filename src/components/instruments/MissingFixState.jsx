import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../EmptyState';
import {LocationPermissionPrompt} from '../LocationPermissionPrompt';

/**
 * Says why a tool has no position, and what to do about it.
 *
 * @param {{location: {isGranted: boolean, isUnavailable: boolean}, purpose: string}} props
 *   `purpose` tells the user what the permission is for.
 */
export function MissingFixState({location, purpose}) {
  const {t} = useTranslation();

  if (!location.isGranted) {
    return (
      <EmptyState icon={MapPinOff} title={t('common.location.title')}>
        <LocationPermissionPrompt message={purpose} isCentered />
      </EmptyState>
    );
  }
  const state = location.isUnavailable ? 'unavailable' : 'waiting';
  return (
    <EmptyState
      icon={location.isUnavailable ? LocateOff : Satellite}
      title={t(`tools.fix.${state}.title`)}
      message={t(`tools.fix.${state}.message`)}
    />
  );
}
