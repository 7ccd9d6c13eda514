import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Card} from '../../components/Card';
import {InfoRow} from '../../components/InfoRow';
import {ScreenTitle} from '../../components/ScreenTitle';
import {Touchable} from '../../components/Touchable';
import {ROUTES} from '../../navigation/routes';
import {createStyleHook, InverseTheme, useTheme} from '../../theme';
import {AltimeterCard, CompassCard, PeakFinderCard, SlopeMeterCard} from './InstrumentCards';

export function ToolsScreen({navigation}) {
  const {t} = useTranslation();
  const {colors, spacing} = useTheme();
  const styles = useStyles();
  const paddingBottom = useBottomTabBarHeight() + spacing.page;

  return (
    <View style={styles.page}>
      <ScreenTitle title={t('tools.title')} />
      <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
        <InverseTheme>
          <View style={styles.row}>
            <AltimeterCard />
            <CompassCard />
          </View>
          <View style={styles.row}>
            <PeakFinderCard />
            <SlopeMeterCard />
          </View>
        </InverseTheme>
        <Touchable onPress={() => navigation.navigate(ROUTES.emergency)}>
          <Card>
            <InfoRow
              icon={Phone}
              tone="danger"
              title={t('tools.emergency.title')}
              message={t('tools.emergency.teaser')}
            >
              <ChevronRight size={20} color={colors.text} />
            </InfoRow>
          </Card>
        </Touchable>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {gap: spacing.md, paddingHorizontal: spacing.page},
  row: {flexDirection: 'row', gap: spacing.md},
}));
