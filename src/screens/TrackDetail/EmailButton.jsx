import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {showToast} from '../../components/showToast';
import {MAX_ATTACHED_PHOTOS_MB} from '../../domain/tracks/attachmentLimit';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useServices} from '../../services/ServicesContext';
import {prepareAttachments} from '../../store/transferThunks';

/** Sends a track by e-mail. It asks first if the photos are too large or no account is set up. */
export function EmailButton({track}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {share} = useServices();
  const isNarrow = useIsNarrowWindow();
  const {formatKilometers} = useFormatters();
  const [isPreparing, setIsPreparing] = useState(false);
  const [question, setQuestion] = useState(null);

  const reportFailure = () => showToast(t('tracks.email.failed'), 'error');

  async function composeEmail(paths) {
    const distance = formatKilometers(track.distanceM);
    const body = t('tracks.email.body', {name: track.name, distance});
    if ((await share.composeEmail({subject: track.name, body, paths})) === 'noAccount') {
      setQuestion({key: 'noAccount', proceed: () => share.shareFiles({title: track.name, paths})});
    }
  }

  async function sendTrack() {
    setIsPreparing(true);
    const {paths, omitsPhotos} = await dispatch(prepareAttachments(track)).finally(() =>
      setIsPreparing(false),
    );
    if (omitsPhotos) {
      setQuestion({key: 'photosTooLarge', proceed: () => composeEmail(paths)});
    } else {
      await composeEmail(paths);
    }
  }

  function handleConfirm() {
    setQuestion(null);
    question.proceed().catch(reportFailure);
  }

  return (
    <>
      <Button
        icon={Mail}
        label={t(isNarrow ? 'tracks.email.shortAction' : 'tracks.email.action')}
        aria-label={t('tracks.email.action')}
        isBusy={isPreparing}
        style={styles.button}
        onPress={() => sendTrack().catch(reportFailure)}
      />
      {question ? (
        <ConfirmSheet
          isVisible
          overline={t('tracks.email.action')}
          title={t(`tracks.email.${question.key}.title`)}
          message={t(`tracks.email.${question.key}.message`, {limit: MAX_ATTACHED_PHOTOS_MB})}
          confirmLabel={t(`tracks.email.${question.key}.confirm`)}
          onConfirm={handleConfirm}
          onClose={() => setQuestion(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({button: {flex: 1}});
