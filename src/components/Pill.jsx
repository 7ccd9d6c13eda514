import {View} from 'react-native';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** An outlined choice that fills when selected. `role` is 'radio' or 'checkbox'. */
export function Pill({label, isSelected, role = 'checkbox', leading, ...touchableProps}) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} style={styles.target} {...touchableProps}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {leading}
        <AppText variant="captionStrong" color={isSelected ? 'page' : 'textSecondary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing, touchTargets}) => ({
  target: {minHeight: touchTargets.small, justifyContent: 'center'},
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {backgroundColor: colors.text, borderColor: colors.text},
}));
