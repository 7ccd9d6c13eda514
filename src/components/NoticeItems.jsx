import BatteryLow from 'lucide-react-native/icons/battery-low';
import Signal from 'lucide-react-native/icons/signal';
import {useTranslation} from 'react-i18next';
import {InfoRow} from './InfoRow';

/** The notes on mobile data and on the battery. */
export function NoticeItems() {
  const {t} = useTranslation();
  return (
    <>
      <InfoRow
        icon={Signal}
        title={t('settings.notice.dataTitle')}
        message={t('settings.notice.dataMessage')}
      />
      <InfoRow
        icon={BatteryLow}
        title={t('settings.notice.batteryTitle')}
        message={t('settings.notice.batteryMessage')}
      />
    </>
  );
}
