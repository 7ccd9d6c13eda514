import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {MissingFixState} from '../../components/instruments/MissingFixState';
import {useRecentFix} from '../../hooks/useRecentFix';
import {AltitudeChart} from './AltitudeChart';
import {AltitudeReadout} from './AltitudeReadout';
import {useAltitudeHistory} from './useAltitudeHistory';

export function Altimeter() {
  const {t} = useTranslation();
  const location = useRecentFix();
  const history = useAltitudeHistory(location.fix);

  if (location.fix === null) {
    return <MissingFixState location={location} purpose={t('tools.altimeter.locationPurpose')} />;
  }
  if (location.fix.altM === null) {
    return (
      <EmptyState
        icon={Satellite}
        title={t('tools.altimeter.noAltitude')}
        message={t('tools.fix.waiting.message')}
      />
    );
  }
  return (
    <>
      <AltitudeReadout fix={location.fix} />
      {history.length > 0 ? <AltitudeChart history={history} /> : null}
    </>
  );
}
