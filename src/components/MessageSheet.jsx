import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {InfoRow} from './InfoRow';
import {Sheet} from './Sheet';

/** Reports an outcome: an `icon` of a `tone` beside a `summary` and an optional `detail`. */
export function MessageSheet({icon, tone, summary, detail, ...sheetProps}) {
  const {t} = useTranslation();
  return (
    <Sheet footer={<Button label={t('common.ok')} onPress={sheetProps.onClose} />} {...sheetProps}>
      <InfoRow icon={icon} tone={tone} title={summary} message={detail} />
    </Sheet>
  );
}
