import {useTranslation} from 'react-i18next';
import {InstrumentContent} from '../../components/instruments/InstrumentContent';
import {InstrumentPage} from '../../components/instruments/InstrumentPage';
import {Altimeter} from './Altimeter';
import {PressureCard} from './PressureCard';

export function AltimeterScreen() {
  const {t} = useTranslation();
  return (
    <InstrumentPage title={t('tools.altimeter.title')}>
      <InstrumentContent>
        <Altimeter />
        <PressureCard />
      </InstrumentContent>
    </InstrumentPage>
  );
}
