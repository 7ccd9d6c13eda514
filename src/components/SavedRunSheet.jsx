import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../hooks/useFormatters';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Button} from './Button';
import {Sheet} from './Sheet';

/** A saved run's size, with Update and Remove. `download` is the result of `useRunDownload`. */
export function SavedRunSheet({isVisible, download, onClose}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const {savedRun, isUpdateAvailable, save, remove} = download;

  if (!savedRun) {
    return null;
  }

  function closeAndRun(action) {
    onClose();
    action();
  }

  const buttons = (
    <>
      {isUpdateAvailable ? (
        <Button label={t('map.offline.update')} onPress={() => closeAndRun(save)} />
      ) : null}
      <Button
        label={t('map.offline.remove')}
        variant="secondary"
        onPress={() => closeAndRun(remove)}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      overline={t('map.offline.available')}
      title={savedRun.name}
      footer={buttons}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        {t('map.offline.description', {size: formatBytes(savedRun.sizeBytes)})}
      </AppText>
      {isUpdateAvailable ? (
        <Banner icon={RefreshCw} message={t('map.offline.updateDescription')} />
      ) : null}
    </Sheet>
  );
}
