import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {createStyleHook} from '../../theme';

/** A card with the direction faced as `title` above a `caption`, and `children` at its right. */
export function HeadingPanel({title, caption, children}) {
  const styles = useStyles();
  return (
    <Card style={styles.panel}>
      <View style={styles.texts}>
        <AppText variant="figureSmall">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  panel: {flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md},
  texts: {flex: 1},
}));
