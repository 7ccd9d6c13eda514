import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';
import {SavedRunSheet} from './SavedRunSheet';
import {Touchable} from './Touchable';
import {useRunDownload} from './useRunDownload';

/** Saves a run, shows the progress, cancels, retries, and opens the saved run's sheet. */
export function SaveOfflineButton({run}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const {formatBytes} = useFormatters();
  const download = useRunDownload(run.id, run.name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function describeState() {
    if (download.isRunning) {
      const title = t('map.offline.saving', {percent: download.percent});
      return {icon: X, title, detail: t('map.offline.cancelHint'), onPress: download.cancel};
    }
    if (download.savedRun) {
      return {
        icon: CircleCheck,
        tone: 'success',
        title: t('map.offline.available'),
        detail: download.isUpdateAvailable
          ? t('map.offline.updateHint')
          : formatBytes(download.savedRun.sizeBytes),
        onPress: () => setIsSheetVisible(true),
      };
    }
    if (download.hasFailed) {
      const [title, detail] = [t('map.offline.retry'), t('map.offline.retryHint')];
      return {icon: RotateCw, tone: 'warning', title, detail, onPress: download.save};
    }
    return {icon: Download, title: t('map.offline.save'), onPress: download.save};
  }

  const {icon: Icon, tone, title, detail, onPress} = describeState();

  return (
    <>
      <Touchable
        aria-label={detail ? `${title}, ${detail}` : title}
        style={[
          styles.button,
          !isNarrow && styles.grow,
          tone && {backgroundColor: colors[`${tone}Soft`]},
        ]}
        onPress={onPress}
      >
        {download.isRunning ? (
          <View style={styles.progressTrack}>
            <View style={[styles.progress, {width: `${download.percent}%`}]} />
          </View>
        ) : null}
        <View>
          <Icon size={18} color={colors[tone ?? 'text']} />
        </View>
        <View style={styles.texts}>
          <AppText variant={detail ? 'captionStrong' : 'bodyStrong'} style={styles.title}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="tiny" color={tone ?? 'text'} style={styles.detail}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      <SavedRunSheet
        isVisible={isSheetVisible}
        download={download}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStyleHook(({colors, fonts, radii, spacing, touchTargets}) => ({
  button: {
    minHeight: touchTargets.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  grow: {flex: 1},
  progressTrack: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
  progress: {height: '100%', backgroundColor: colors.shade},
  texts: {flexShrink: 1},
  title: {fontVariant: ['tabular-nums']},
  detail: {fontFamily: fonts.regular},
}));
