import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {createStyleHook} from '../../theme';

const PREVIEW_WIDTH_RATIO = 0.34;
const PREVIEW_ASPECT_RATIO = 0.85;

/** Returns the `{width, height}` that a ToolCard reserves for its drawing. */
export function usePreviewSize() {
  const width = useWindowDimensions().width * PREVIEW_WIDTH_RATIO;
  return {width, height: width * PREVIEW_ASPECT_RATIO};
}

/** An ink card that opens `route`, with a drawing as `children`. */
export function ToolCard({route, title, caption, children}) {
  const navigation = useNavigation();
  const styles = useStyles();
  const {height} = usePreviewSize();
  const isNarrow = useIsNarrowWindow();

  return (
    <Touchable
      aria-label={`${title}, ${caption}`}
      style={[styles.card, isNarrow && styles.narrowCard]}
      onPress={() => navigation.navigate(route)}
    >
      <View aria-hidden style={[styles.preview, {height}]}>
        {children}
      </View>
      <AppText
        variant={isNarrow ? 'bodyStrong' : 'rowTitle'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  card: {
    flex: 1,
    gap: 2,
    padding: spacing.lg,
    borderRadius: radii.card + 4,
    backgroundColor: colors.ink,
    overflow: 'hidden',
  },
  narrowCard: {padding: spacing.md},
  preview: {alignItems: 'center', justifyContent: 'center', marginBottom: spacing.md},
}));
