import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Button} from './Button';
import {ProgressBar} from './ProgressBar';
import {Sheet} from './Sheet';

/** Shows a cancellable task while `progress`, from 0 to 1, is not null. */
export function ProgressSheet({progress, overline, title, message, onCancel}) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible={progress !== null}
      overline={overline}
      title={title}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
      onClose={onCancel}
    >
      {message ? (
        <AppText color="textSecondary" numberOfLines={3}>
          {message}
        </AppText>
      ) : null}
      <ProgressBar ratio={progress} label={title} />
    </Sheet>
  );
}
