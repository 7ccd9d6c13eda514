import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {NoticeItems} from '../../components/NoticeItems';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SledMark} from '../../components/SledMark';
import {useServices} from '../../services/ServicesContext';
import {selectRegion} from '../../store/catalogSlice';
import {createStyleHook, useTheme} from '../../theme';
import {BackupSection} from './BackupSection';
import {CatalogSection} from './CatalogSection';
import {SavedRunsSection} from './SavedRunsSection';

export function SettingsScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {config} = useServices();
  const region = useSelector(selectRegion);

  const credits = [
    ...(region?.attribution ?? []),
    t('settings.credits.peaks'),
    t('settings.credits.models'),
    t('settings.credits.design'),
  ];

  return (
    <View style={styles.page}>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <BackupSection />
        <SavedRunsSection />
        <CatalogSection />
        <Card title={t('settings.notice.section')}>
          <NoticeItems />
        </Card>
        <Card title={t('settings.credits.title')}>
          {credits.map(credit => (
            <AppText key={credit} variant="caption">
              {credit}
            </AppText>
          ))}
        </Card>
        <View style={[styles.footer, {marginBottom: insets.bottom}]}>
          <SledMark size={32} color={colors.accentText} />
          <AppText variant="captionStrong">
            {t('settings.version', {version: config.appVersion})}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.privacy}>
            {t('settings.privacy')}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {padding: spacing.page, paddingTop: spacing.sm, gap: spacing.md},
  footer: {alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md},
  privacy: {textAlign: 'center'},
}));
