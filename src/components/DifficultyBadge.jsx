import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';

/** The dot in the color of Alpine signs. It gets a ring where black would not show. */
export function DifficultyDot({difficulty}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.dot,
        difficulty === 'hard' && styles.ring,
        {backgroundColor: colors.difficulty[difficulty]},
      ]}
    />
  );
}

/** The difficulty's dot and word. `isOnHero` puts them on a white pill. */
export function DifficultyBadge({difficulty, isOnHero = false}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.badge, isOnHero && styles.pill]}>
      <DifficultyDot difficulty={difficulty} />
      <AppText variant="captionStrong" color={isOnHero ? 'black' : 'text'}>
        {t(`common.difficulty.${difficulty}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  badge: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2},
  pill: {
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  dot: {width: 10, height: 10, borderRadius: radii.pill},
  ring: {width: 12, height: 12, borderWidth: 1, borderColor: colors.white},
}));
