import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {createStyleHook, useTheme} from '../../theme';
import {AppText} from '../AppText';

// A working sensor starts well within this time, and the hint must not flash while it does.
const WAITING_DELAY_MS = 1000;

/**
 * Shows the figure-eight movement that calibrates the magnetometer. `isWaiting` means that there is
 * no heading at all, which is what an uncalibrated iPhone reports.
 */
export function CalibrationHint({isWaiting = false}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const scale = useIsNarrowWindow() ? 0.7 : 1;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), WAITING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isWaiting]);

  if (isWaiting && !hasDelayElapsed) {
    return null;
  }
  return (
    <View role="alert" style={styles.hint}>
      <Svg
        aria-hidden
        width={76 * scale}
        height={48 * scale}
        viewBox="0 0 76 48"
        style={styles.drawing}
      >
        <Path
          d="M38 24C48 6 73 6 73 24S48 42 38 24 3 6 3 24s25 18 35 0Z"
          fill="none"
          stroke={colors.warning}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="1 5"
        />
        <Path
          d="m56 6 6 5-6 5M20 32l-6 5 6 5"
          fill="none"
          stroke={colors.warning}
          strokeWidth={2}
        />
        <Rect
          x={30}
          y={10}
          width={16}
          height={28}
          rx={4}
          transform="rotate(24 38 24)"
          fill={colors.warningSoft}
          stroke={colors.text}
          strokeWidth={2}
        />
      </Svg>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color="warning">
          {t(isWaiting ? 'tools.calibration.waitingTitle' : 'tools.calibration.title')}
        </AppText>
        <AppText variant="caption">{t('tools.calibration.message')}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.warningSoft,
  },
  drawing: {flexShrink: 0},
  texts: {flex: 1, gap: 2},
}));
