import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useFormatters} from '../../hooks/useFormatters';
import {selectRegion} from '../../store/catalogSlice';

/** Writes a description from a run's facts. An unknown fact gets no sentence. */
function composeDescription(run, t, {formatNumber, formatMeters}) {
  const sentences = [
    t(`runs.composed.overview.${run.difficulty}`, {
      place: run.place,
      length: formatNumber(run.lengthKm, 1),
      top: formatMeters(run.maxAltM),
      bottom: formatMeters(run.minAltM),
      gradient: Math.round(run.averageGradientPercent),
    }),
    t(`runs.composed.wayUp.${run.ascentType}`, {ascent: formatMeters(run.ascentM)}),
    run.hasSeparateAscentPath === true && t('runs.composed.separatePath'),
    run.hasSeparateAscentPath === false && t('runs.composed.sharedPath'),
    run.isFloodlit === true && t('runs.composed.floodlit'),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function DescriptionCard({run}) {
  const {t, i18n} = useTranslation();
  const formatters = useFormatters();
  const isSample = useSelector(state => selectRegion(state).isSample);
  const curatedText = run.descriptionTranslations[i18n.language] ?? run.description;

  return (
    <Card title={t('runs.about')}>
      <AppText>{curatedText || composeDescription(run, t, formatters)}</AppText>
      <AppText variant="caption" color={isSample ? 'warning' : 'textSecondary'}>
        {t(isSample ? 'runs.sampleData' : 'runs.conditionsNote')}
      </AppText>
    </Card>
  );
}
