import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import welcomeImage from '../../assets/images/welcome.jpg';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {NoticeItems} from '../../components/NoticeItems';
import {updateSettings} from '../../store/settingsSlice';
import {createStyleHook} from '../../theme';

const IMAGE_HEIGHT_RATIO = 0.85;

export function NoticeScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();

  return (
    <View style={[styles.page, {paddingTop: insets.top}]}>
      <StatusBar barStyle="light-content" />
      <Image
        aria-hidden
        source={welcomeImage}
        style={[styles.image, {height: height * IMAGE_HEIGHT_RATIO}]}
      />
      <View style={[styles.sheet, {paddingBottom: Math.max(insets.bottom, 16)}]}>
        <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.titles}>
            <AppText variant="overline" color="accentText">
              {t('settings.notice.overline')}
            </AppText>
            <AppText role="heading" variant="heading">
              {t('settings.notice.title')}
            </AppText>
          </View>
          <NoticeItems />
        </ScrollView>
        <Button
          label={t('common.ok')}
          style={styles.button}
          onPress={() => dispatch(updateSettings({noticeAcknowledged: true}))}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  page: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.card},
  image: {position: 'absolute', top: 0, width: '100%'},
  sheet: {
    flexShrink: 1,
    marginTop: spacing.xxxl,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: {padding: spacing.xxl, gap: spacing.lg},
  titles: {gap: spacing.xs},
  button: {marginHorizontal: spacing.xxl},
}));
