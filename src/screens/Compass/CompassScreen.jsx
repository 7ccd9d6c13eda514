import {useTranslation} from 'react-i18next';
import {InstrumentContent} from '../../components/instruments/InstrumentContent';
import {InstrumentPage} from '../../components/instruments/InstrumentPage';
import {Compass} from './Compass';

export function CompassScreen() {
  const {t} = useTranslation();
  return (
    <InstrumentPage title={t('tools.compass.title')}>
      <InstrumentContent>
        <Compass />
      </InstrumentContent>
    </InstrumentPage>
  );
}
