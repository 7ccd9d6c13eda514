import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {InstrumentContent} from '../../components/instruments/InstrumentContent';
import {MissingFixState} from '../../components/instruments/MissingFixState';
import {showToast} from '../../components/showToast';
import {useFormatters} from '../../hooks/useFormatters';
import {useLocationFix} from '../../hooks/useLocationFix';
import {useServices} from '../../services/ServicesContext';
import {createStyleHook} from '../../theme';
import {composePositionMessage} from './describePosition';
import {PositionDetails} from './PositionDetails';
import {useNearestRun} from './useNearestRun';

const EMERGENCY_CALL_URL = 'tel:112';

export function Emergency() {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const {links, share} = useServices();
  const location = useLocationFix();
  const nearestRun = useNearestRun();
  const {fix} = location;

  function handleCall() {
    links
      .openUrl(EMERGENCY_CALL_URL)
      .catch(() => showToast(t('tools.emergency.callFailed'), 'error'));
  }

  function handleShare() {
    share
      .shareText(composePositionMessage(fix, nearestRun, t, formatters))
      .catch(() => showToast(t('tools.emergency.shareFailed'), 'error'));
  }

  return (
    <>
      <InstrumentContent>
        {fix ? (
          <PositionDetails fix={fix} nearestRun={nearestRun} />
        ) : (
          <MissingFixState location={location} purpose={t('tools.emergency.locationPurpose')} />
        )}
      </InstrumentContent>
      <View style={styles.footer}>
        <View style={styles.actions}>
          {fix ? (
            <Button
              label={t('tools.emergency.shareShort')}
              aria-label={t('tools.emergency.share')}
              icon={Share}
              variant="secondary"
              size="glove"
              onPress={handleShare}
            />
          ) : null}
          <Button
            label={t('tools.emergency.call')}
            icon={Phone}
            variant="danger"
            size="glove"
            style={styles.call}
            onPress={handleCall}
          />
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('tools.emergency.needsReception')}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.inset,
  },
  actions: {flexDirection: 'row', gap: spacing.sm},
  call: {flex: 1},
  note: {textAlign: 'center'},
}));
