import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';

/** Asks before an action. `onClose` is also its cancel handler. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  size,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        size={size}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        size={size}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet footer={buttons} onClose={onClose} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
