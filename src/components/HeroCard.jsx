import {View} from 'react-native';
import {createStyleHook, InverseTheme} from '../theme';

/** The ink card. `media` (a picture or a map) fills its top and keeps the page's theme. */
export function HeroCard({media, style, children, ...viewProps}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {media}
      <InverseTheme>
        <View style={styles.content}>{children}</View>
      </InverseTheme>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  card: {borderRadius: radii.hero, backgroundColor: colors.ink, overflow: 'hidden'},
  content: {padding: spacing.xl, gap: spacing.md},
}));
