import {View} from 'react-native';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';

/** A rounded surface, with an optional overline `title` and a `detail` at its right. */
export function Card({title, detail, style, children, ...viewProps}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title ? (
        <View style={styles.header}>
          <AppText role="heading" variant="overline" color="textSecondary" style={styles.text}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {detail}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, shadows, spacing}) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: {flexShrink: 1},
}));
