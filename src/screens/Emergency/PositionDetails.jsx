import Clock from 'lucide-react-native/icons/clock';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Mountain from 'lucide-react-native/icons/mountain';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {FactList} from '../../components/FactList';
import {SledMark} from '../../components/SledMark';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {MAX_RECENT_FIX_AGE_MS} from '../../hooks/useRecentFix';
import {describePosition} from './describePosition';

const AXES = ['latitude', 'longitude'];
const MAX_LIVE_FIX_AGE_MS = 5000;
const COORDINATE_FONT_RATIO = 0.115;

export function PositionDetails({fix, nearestRun}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const nowMs = useNow(1000);
  const fontSize = useWindowDimensions().width * COORDINATE_FONT_RATIO;

  const description = describePosition(fix, nearestRun, t, formatters);
  const ageMs = nowMs - fix.timestampMs;
  const age =
    ageMs <= MAX_LIVE_FIX_AGE_MS
      ? t('tools.emergency.justNow')
      : formatters.formatAge(fix.timestampMs, nowMs);
  const facts = [
    {icon: Crosshair, label: t('tools.emergency.accuracy'), value: description.accuracy},
    {icon: Clock, label: t('tools.emergency.measured'), value: age},
    {icon: Mountain, label: t('tools.altitude'), value: description.altitude},
  ];
  if (nearestRun) {
    facts.push({
      icon: SledMark,
      label: t('tools.emergency.nearestRun'),
      value: description.nearestRun,
    });
  }

  return (
    <>
      {ageMs > MAX_RECENT_FIX_AGE_MS ? (
        <Banner icon={Clock} tone="warning" message={t('tools.emergency.stale', {age})} />
      ) : null}
      <Card>
        {AXES.map(axis => (
          <View key={axis}>
            <AppText variant="caption" color="textSecondary">
              {t(`tools.emergency.${axis}`)}
            </AppText>
            <AppText
              selectable
              variant="display"
              allowFontScaling={false}
              style={{fontSize, lineHeight: fontSize * 1.2}}
            >
              {description[axis]}
            </AppText>
          </View>
        ))}
      </Card>
      <FactList facts={facts} />
    </>
  );
}
