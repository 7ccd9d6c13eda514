import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';

// A toast lies below the row of header buttons, so that Back and End stay within reach.
const HEADER_HEIGHT = 80;

const TOAST_RENDERERS = {
  info: props => <ToastMessage icon={Info} {...props} />,
  success: props => <ToastMessage icon={CircleCheck} {...props} />,
  error: props => <ToastMessage icon={CircleAlert} {...props} />,
};

/** Draws the messages of `showToast`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + HEADER_HEIGHT} />;
}

function ToastMessage({icon: Icon, text1: message, isVisible}) {
  const {colors} = useTheme();
  const styles = useStyles();

  useEffect(() => {
    if (isVisible) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isVisible, message]);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.toast}>
      <Icon size={20} color={colors.white} />
      <AppText variant="bodyStrong" color="white" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, shadows, spacing}) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.page,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.ink,
    ...shadows.floating,
  },
  message: {flex: 1},
}));
