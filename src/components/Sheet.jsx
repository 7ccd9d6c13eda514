import X from 'lucide-react-native/icons/x';
import {useContext, useEffect, useId, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {FadeIn, FadeInDown, FadeOut, SlideOutDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {SheetHostContext} from './SheetHost';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 160;

/**
 * A bottom sheet with an optional `overline`, a `title`, scrolling `children` and a fixed `footer`.
 * Its content renders in the SheetHost: it has the store, services and the page's theme, but not
 * the calling screen's route or focus.
 */
export function Sheet({isVisible, ...panelProps}) {
  const id = useId();
  const setSheet = useContext(SheetHostContext);

  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setSheet(id, <SheetPanel {...panelProps} />);
    return () => setSheet(id, null);
  });

  return null;
}

function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

/** `SlideInDown` would end at a stale position if the content's height changed while it runs. */
function createSlideIn(windowHeight) {
  return FadeInDown.duration(ENTER_DURATION_MS).withInitialValues({
    opacity: 1,
    transform: [{translateY: windowHeight}],
  });
}

function SheetPanel({overline, title, footer, onClose, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  useAndroidBackButton(onClose);

  // KeyboardAvoidingView ignores a keyboard that is already open, which would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, {paddingTop: insets.top}]}>
      <Animated.View
        entering={FadeIn.duration(ENTER_DURATION_MS)}
        exiting={FadeOut.duration(EXIT_DURATION_MS)}
        style={styles.scrim}
      >
        <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={onClose} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={createSlideIn(windowHeight)}
        exiting={SlideOutDown.duration(EXIT_DURATION_MS)}
        style={[styles.panel, {paddingBottom: Math.max(insets.bottom, 16)}]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              {overline ? (
                <AppText variant="overline" color="accentText">
                  {overline}
                </AppText>
              ) : null}
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            </View>
            <IconButton icon={X} label={t('common.close')} variant="secondary" onPress={onClose} />
          </View>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  overlay: {...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden'},
  scrim: {...StyleSheet.absoluteFill, backgroundColor: colors.scrim},
  fill: {flex: 1},
  panel: {
    flexShrink: 1,
    marginTop: spacing.sm,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: {padding: spacing.xl, paddingBottom: spacing.sm, gap: spacing.lg},
  header: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  titles: {flex: 1, alignSelf: 'center', gap: spacing.xs},
  footer: {paddingHorizontal: spacing.xl, paddingTop: spacing.md, gap: spacing.sm},
}));
