import {View} from 'react-native';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {MountainIllustration} from './MountainIllustration';

/** An illustration with a Lucide `icon`, a `title`, an optional `message` and an action. */
export function EmptyState({icon, title, message, actionLabel, onAction, isBusy, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <MountainIllustration icon={icon} />
      <AppText role="heading" variant="rowTitle" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {actionLabel ? (
        <Button label={actionLabel} isBusy={isBusy} style={styles.action} onPress={onAction} />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: {textAlign: 'center', maxWidth: '100%', width: 310},
  action: {marginTop: spacing.md, minWidth: 180},
}));
