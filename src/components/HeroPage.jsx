import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';
import {BackButton} from './BackButton';

const HEADER_REVEAL_OFFSET = 260;

/**
 * A detail page: a `hero` card above scrolling `children`, with a fixed `footer`. The back button
 * and `headerAction` float over the hero, and a bar with `title` appears once it has scrolled away.
 */
export function HeroPage({title, hero, headerAction, footer, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  const handleScroll = ({nativeEvent}) =>
    setIsScrolled(nativeEvent.contentOffset.y > HEADER_REVEAL_OFFSET);

  return (
    <View style={[styles.page, {paddingTop: insets.top}]}>
      <View style={[styles.header, {top: insets.top}, isScrolled && styles.opaqueHeader]}>
        <BackButton />
        {isScrolled ? (
          <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        ) : null}
        {headerAction}
      </View>
      <ScrollView scrollEventThrottle={32} onScroll={handleScroll}>
        <View style={styles.hero}>{hero}</View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaqueHeader: {backgroundColor: colors.page, pointerEvents: 'auto'},
  title: {flex: 1},
  hero: {paddingHorizontal: spacing.sm, paddingTop: spacing.xs},
  content: {padding: spacing.page, gap: spacing.md},
}));
