import Gauge from 'lucide-react-native/icons/gauge';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {InfoRow} from '../../components/InfoRow';
import {appendPressureSample, computePressureTrend} from '../../domain/instruments/pressureTrend';
import {useFormatters} from '../../hooks/useFormatters';
import {useSensorReading} from '../../hooks/useSensorReading';
import {useServices} from '../../services/ServicesContext';

const TREND_ICONS = {rising: TrendingUp, falling: TrendingDown, steady: MoveRight, unknown: Gauge};

function usePressure() {
  const {sensors} = useServices();
  const watchPressure = useCallback(
    (onReading, onUnavailable) => {
      let series = [];
      return sensors.watchPressure(sample => {
        series = appendPressureSample(series, sample);
        onReading({pressureHpa: sample.pressureHpa, trend: computePressureTrend(series)});
      }, onUnavailable);
    },
    [sensors],
  );
  return useSensorReading(watchPressure).reading;
}

/** Shows the air pressure and its trend. It is absent on a phone without a barometer. */
export function PressureCard() {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const pressure = usePressure();

  if (pressure === null) {
    return null;
  }
  const trend = pressure.trend ?? 'unknown';
  return (
    <Card title={t('tools.altimeter.pressure.title')}>
      <InfoRow
        icon={TREND_ICONS[trend]}
        title={t(`tools.altimeter.pressure.${trend}.title`, {
          pressure: formatNumber(pressure.pressureHpa, 1),
        })}
        message={t(`tools.altimeter.pressure.${trend}.message`)}
      />
    </Card>
  );
}
