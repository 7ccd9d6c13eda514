import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CableCar from 'lucide-react-native/icons/cable-car';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Split from 'lucide-react-native/icons/split';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import {FactList} from '../../components/FactList';
import {SledMark} from '../../components/SledMark';
import {useFormatters} from '../../hooks/useFormatters';

export function RunFacts({run}) {
  const {t} = useTranslation();
  const {formatDuration, formatMeters} = useFormatters();

  const unknown = t('common.unknown');
  const markEstimate = (value, isEstimate) => (isEstimate ? t('runs.estimated', {value}) : value);
  const formatFlag = flag => (flag === null ? unknown : t(flag ? 'common.yes' : 'common.no'));

  function describeDuration() {
    if (run.durationMin === null) {
      return unknown;
    }
    const value = formatDuration(run.durationMin);
    // Where both ways up exist, the server estimates the walk.
    return run.isDurationEstimated && run.ascentType === 'both'
      ? t('runs.estimatedOnFoot', {value})
      : markEstimate(value, run.isDurationEstimated);
  }

  const facts = [
    {
      icon: run.ascentType === 'foot' ? Footprints : CableCar,
      label: t('runs.facts.wayUp'),
      value: t(`runs.ascentType.${run.ascentType}`),
    },
    {icon: Clock, label: t('runs.facts.duration'), value: describeDuration()},
    {icon: TrendingUp, label: t('runs.facts.ascent'), value: formatMeters(run.ascentM)},
    {icon: ArrowUpToLine, label: t('runs.facts.highest'), value: formatMeters(run.maxAltM)},
    {icon: ArrowDownToLine, label: t('runs.facts.lowest'), value: formatMeters(run.minAltM)},
    {
      icon: Gauge,
      label: t('runs.facts.difficulty'),
      value: markEstimate(t(`common.difficulty.${run.difficulty}`), run.isDifficultyDerived),
    },
    {
      icon: SledMark,
      label: t('runs.facts.sleds'),
      value: run.sleds.map(sled => t(`runs.sled.${sled}`)).join(', ') || unknown,
    },
    {icon: Lightbulb, label: t('runs.facts.floodlit'), value: formatFlag(run.isFloodlit)},
    {
      icon: Split,
      label: t('runs.facts.separatePath'),
      value: formatFlag(run.hasSeparateAscentPath),
    },
  ];

  return <FactList facts={facts} />;
}
