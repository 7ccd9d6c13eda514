import {View} from 'react-native';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';

/** An ink pill over a map, with a Lucide `icon`, a `text` and optional trailing `children`. */
export function MapChip({icon: Icon, text, label, children}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <Icon size={18} color={colors.white} />
      <AppText variant="bodyStrong" color="white" aria-label={label} style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, shadows, spacing, touchTargets}) => ({
  chip: {
    flexShrink: 1,
    minHeight: touchTargets.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
    ...shadows.floating,
  },
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
}));
