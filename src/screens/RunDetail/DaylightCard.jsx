import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import Sunset from 'lucide-react-native/icons/sunset';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {InfoRow} from '../../components/InfoRow';
import {planDaylight} from '../../domain/runs/daylight';
import {useFormatters} from '../../hooks/useFormatters';

/** Gives sunset at the run and the time to set off by. */
export function DaylightCard({run, nowMs}) {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const plan = planDaylight(nowMs, run);

  if (!plan) {
    return null;
  }

  const times = {
    sunset: formatTime(plan.today.sunsetMs),
    setOffBy: formatTime(plan.today.setOffByMs),
    tomorrowSunset: formatTime(plan.tomorrow.sunsetMs),
    tomorrowSetOffBy: formatTime(plan.tomorrow.setOffByMs),
  };
  const isDayOver = plan.status === 'tooLate' || plan.status === 'afterSunset';
  const tomorrowKey = run.durationMin === null ? 'tomorrowSunset' : 'tomorrowSetOffBy';
  const sentences = [
    t(isDayOver ? `runs.daylight.${tomorrowKey}` : `runs.daylight.${plan.status}Message`, times),
    run.isFloodlit && t('runs.daylight.floodlit'),
  ];
  const nightIcon = run.isFloodlit ? Lightbulb : Moon;

  return (
    <Card>
      <InfoRow
        icon={isDayOver ? nightIcon : Sunset}
        tone={isDayOver && !run.isFloodlit ? 'accent' : 'warning'}
        title={t(`runs.daylight.${plan.status}`, times)}
        message={sentences.filter(Boolean).join(' ')}
      />
    </Card>
  );
}
