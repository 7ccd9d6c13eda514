import {View} from 'react-native';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';
import {IconBadge} from './IconBadge';

/** An icon badge beside a title and a message, with optional `children` at the right. */
export function InfoRow({icon, tone, title, message, children}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {message ? (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: 2},
}));
