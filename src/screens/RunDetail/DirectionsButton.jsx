import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {showToast} from '../../components/showToast';
import {createDirectionsUrl} from '../../domain/runs/directionsUrl';
import {useServices} from '../../services/ServicesContext';

export function DirectionsButton({destination}) {
  const {t} = useTranslation();
  const {config, links, network} = useServices();

  async function handlePress() {
    if (!(await network.checkIsConnected())) {
      showToast(t('runs.directionsOffline'));
      return;
    }
    try {
      await links.openUrl(createDirectionsUrl(config.platform, destination));
    } catch {
      showToast(t('runs.directionsFailed'), 'error');
    }
  }

  return (
    <Button
      label={t('runs.directions')}
      icon={Navigation}
      variant="secondary"
      onPress={handlePress}
    />
  );
}
