import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePermission} from '../hooks/usePermission';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';

/**
 * Explains why the app needs the location, with a button that asks for it and a link to the
 * system settings. The caller supplies the surface and the title (`common.location.title`).
 */
export function LocationPermissionPrompt({message, size, isCentered = false}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {status, request, openSettings} = usePermission('location');
  const canRequest = status !== 'blocked';

  return (
    <View style={styles.container}>
      <AppText color="textSecondary" style={[styles.message, isCentered && styles.centered]}>
        {message ?? t('common.location.explanation')}
      </AppText>
      {canRequest ? (
        <Button label={t('common.location.allow')} size={size} onPress={request} />
      ) : null}
      <Button
        label={t('common.openSettings')}
        variant={canRequest ? 'secondary' : 'primary'}
        size={size}
        onPress={openSettings}
      />
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  container: {alignSelf: 'stretch', gap: spacing.sm},
  message: {marginBottom: spacing.sm},
  centered: {textAlign: 'center'},
}));
