import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {InfoRow} from '../../components/InfoRow';
import {SavedRunSheet} from '../../components/SavedRunSheet';
import {Touchable} from '../../components/Touchable';
import {useRunDownload} from '../../components/useRunDownload';
import {useFormatters} from '../../hooks/useFormatters';
import {useTheme} from '../../theme';

/** A saved run with its size. It opens the run's sheet, or cancels an update that is under way. */
export function SavedRunRow({savedRun: {runId, name, sizeBytes}}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatBytes} = useFormatters();
  const download = useRunDownload(runId, name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {isRunning, isUpdateAvailable, percent} = download;

  const details = isRunning
    ? [t('map.offline.saving', {percent}), t('map.offline.cancelHint')]
    : [formatBytes(sizeBytes), isUpdateAvailable && t('map.offline.updateHint')].filter(Boolean);

  return (
    <>
      <Touchable
        aria-label={[name, ...details].join(', ')}
        onPress={isRunning ? download.cancel : () => setIsSheetVisible(true)}
      >
        <InfoRow
          icon={isUpdateAvailable ? RefreshCw : CircleArrowDown}
          tone={isUpdateAvailable ? 'accent' : 'success'}
          title={name}
          message={details.join(' · ')}
        >
          <ChevronRight size={20} color={colors.textSecondary} />
        </InfoRow>
      </Touchable>
      <SavedRunSheet
        isVisible={isSheetVisible}
        download={download}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
