import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';

/**
 * Explains background location before the system asks for it, as Google Play requires. `onAnswer`
 * receives 'accepted', 'declined' or 'closed'.
 */
export function BackgroundLocationSheet({isVisible, onAnswer}) {
  const {t} = useTranslation();
  const buttons = (
    <>
      <Button
        label={t('recording.background.allow')}
        size="glove"
        onPress={() => onAnswer('accepted')}
      />
      <Button
        label={t('recording.background.decline')}
        variant="secondary"
        size="glove"
        onPress={() => onAnswer('declined')}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      overline={t('recording.background.overline')}
      title={t('recording.background.title')}
      footer={buttons}
      onClose={() => onAnswer('closed')}
    >
      <AppText color="textSecondary">{t('recording.background.message')}</AppText>
    </Sheet>
  );
}
