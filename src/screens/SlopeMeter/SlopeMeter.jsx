import Crosshair from 'lucide-react-native/icons/crosshair';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {showToast} from '../../components/showToast';
import {computeSlopeDeg, isValidZero} from '../../domain/instruments/slope';
import {useFormatters} from '../../hooks/useFormatters';
import {useServices} from '../../services/ServicesContext';
import {selectSettings, updateSettings} from '../../store/settingsSlice';
import {createStyleHook} from '../../theme';
import {SlopeReadout} from './SlopeReadout';
import {useSlope} from './useSlope';

export function SlopeMeter() {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const {formatNumber} = useFormatters();
  const zero = useSelector(state => selectSettings(state).slopeZero);
  const {status, slopeDeg, getUp} = useSlope(zero);
  const [heldDeg, setHeldDeg] = useState(null);

  const isHeld = heldDeg !== null;
  const isReady = status === 'ready';

  async function saveZero(slopeZero) {
    haptics.trigger('selection');
    if (!(await dispatch(updateSettings({slopeZero})))) {
      showToast(t('common.saveFailed'), 'error');
    }
  }

  function handleSetZero() {
    if (isValidZero(getUp())) {
      saveZero(getUp());
    } else {
      showToast(t('tools.slopeMeter.zeroRefused'), 'error');
    }
  }

  function handleToggleHold() {
    haptics.trigger('impact');
    setHeldDeg(isHeld ? null : slopeDeg);
  }

  if (status === 'unavailable') {
    return (
      <EmptyState
        icon={TriangleRight}
        title={t('tools.slopeMeter.missing.title')}
        message={t('tools.slopeMeter.missing.message')}
      />
    );
  }

  return (
    <>
      <SlopeReadout slopeDeg={heldDeg ?? slopeDeg} isHeld={isHeld} />
      <View style={styles.actions}>
        <Button
          label={t('tools.slopeMeter.setZero')}
          variant="secondary"
          size="glove"
          isDisabled={!isReady || isHeld}
          style={styles.secondaryAction}
          onPress={handleSetZero}
        />
        <Button
          label={t(isHeld ? 'tools.slopeMeter.release' : 'tools.slopeMeter.hold')}
          size="glove"
          isDisabled={!isReady}
          style={styles.primaryAction}
          onPress={handleToggleHold}
        />
      </View>
      {zero ? (
        <Banner
          icon={Crosshair}
          message={t('tools.slopeMeter.zeroActive', {
            offset: formatNumber(computeSlopeDeg(zero, null), 1),
          })}
          actionLabel={t('tools.slopeMeter.resetZero')}
          onAction={() => saveZero(null)}
        />
      ) : null}
      <AppText variant="caption" color="textSecondary" style={styles.caution}>
        {t('tools.slopeMeter.caution')}
      </AppText>
    </>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  actions: {flexDirection: 'row', gap: spacing.sm},
  secondaryAction: {flex: 2},
  primaryAction: {flex: 3},
  caution: {textAlign: 'center'},
}));
