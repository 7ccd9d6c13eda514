import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ElevationProfile} from '../../components/ElevationProfile';
import {createRunProfile} from '../../domain/geo/profile';
import {useTheme} from '../../theme';

export function ProfileCard({run}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const points = useMemo(() => createRunProfile(run.geometry), [run.geometry]);
  const gradients = t('runs.gradients', {
    average: Math.round(run.averageGradientPercent),
    max: Math.round(run.maxGradientPercent),
  });

  return (
    <Card title={t('common.profile.title')} detail={gradients}>
      <ElevationProfile points={points} color={colors.runLine} />
    </Card>
  );
}
