import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

/** An inline notice. `tone` is 'accent', 'warning', 'danger' or 'success'. */
export function Banner({
  icon: Icon,
  tone = 'accent',
  message,
  actionLabel,
  onAction,
  onDismiss,
  style,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const color = tone === 'accent' ? 'accentText' : tone;

  return (
    <View role="alert" style={[styles.banner, {backgroundColor: colors[`${tone}Soft`]}, style]}>
      <Icon size={20} color={colors[color]} />
      <View style={styles.texts}>
        <AppText variant="captionStrong">{message}</AppText>
        {actionLabel ? (
          <Touchable style={styles.action} onPress={onAction}>
            <AppText variant="bodyStrong" color={color}>
              {actionLabel}
            </AppText>
          </Touchable>
        ) : null}
      </View>
      {onDismiss ? (
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="plain"
          color="text"
          style={styles.dismiss}
          onPress={onDismiss}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({radii, spacing, touchTargets}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.thumbnail,
  },
  texts: {flex: 1},
  action: {minHeight: touchTargets.small, justifyContent: 'center', marginVertical: -spacing.sm},
  dismiss: {margin: -spacing.md, marginLeft: 0},
}));
