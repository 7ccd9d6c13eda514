import {useTranslation} from 'react-i18next';
import {InstrumentPage} from '../../components/instruments/InstrumentPage';
import {Emergency} from './Emergency';

export function EmergencyScreen() {
  const {t} = useTranslation();
  return (
    <InstrumentPage title={t('tools.emergency.title')}>
      <Emergency />
    </InstrumentPage>
  );
}
