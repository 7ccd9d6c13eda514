import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {AppText} from '../AppText';
import {Card} from '../Card';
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
  const isNarrow = useIsNarrowWindow();

  // On a small phone the illustration would push the buttons out of view.
  if (!location.isGranted && isNarrow) {
    return (
      <Card>
        <AppText role="heading" variant="rowTitle">
          {t('common.location.title')}
        </AppText>
        <LocationPermissionPrompt message={purpose} size="small" />
      </Card>
    );
  }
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
