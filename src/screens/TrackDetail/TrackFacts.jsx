import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import {useTranslation} from 'react-i18next';
import {FactList} from '../../components/FactList';
import {useFormatters} from '../../hooks/useFormatters';

export function TrackFacts({track}) {
  const {t} = useTranslation();
  const {formatDate, formatDuration, formatMeters, formatTime} = useFormatters();

  function formatPeriod(startMs) {
    const isSameDay = formatDate(startMs, 'full') === formatDate(track.endedAtMs, 'full');
    const endDate = isSameDay ? '' : `${formatDate(track.endedAtMs)} `;
    return `${formatTime(startMs)} – ${endDate}${formatTime(track.endedAtMs)}`;
  }

  const createFact = (icon, key, value, formatValue) => ({
    icon,
    label: t(`tracks.facts.${key}`),
    value: value === null ? t('common.unknown') : formatValue(value),
  });

  return (
    <FactList
      facts={[
        createFact(Clock, 'period', track.startedAtMs, formatPeriod),
        createFact(Timer, 'duration', track.durationS, seconds => formatDuration(seconds / 60)),
        createFact(TrendingDown, 'descent', track.descentM, formatMeters),
        createFact(ArrowUpToLine, 'highestPoint', track.maxAltM, formatMeters),
        createFact(ArrowDownToLine, 'lowestPoint', track.minAltM, formatMeters),
      ]}
    />
  );
}
