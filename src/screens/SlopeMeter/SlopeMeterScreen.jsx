import {useTranslation} from 'react-i18next';
import {InstrumentContent} from '../../components/instruments/InstrumentContent';
import {InstrumentPage} from '../../components/instruments/InstrumentPage';
import {SlopeMeter} from './SlopeMeter';

export function SlopeMeterScreen() {
  const {t} = useTranslation();
  return (
    <InstrumentPage title={t('tools.slopeMeter.title')}>
      <InstrumentContent>
        <SlopeMeter />
      </InstrumentContent>
    </InstrumentPage>
  );
}
