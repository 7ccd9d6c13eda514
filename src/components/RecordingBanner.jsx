import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Satellite from 'lucide-react-native/icons/satellite';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {usePermission} from '../hooks/usePermission';
import {
  batteryNoticeDismissed,
  foregroundNoticeDismissed,
  selectRecording,
} from '../store/recordingSlice';
import {useTheme} from '../theme';
import {Banner} from './Banner';

const BANNERS = {
  storage: {icon: HardDrive, tone: 'danger'},
  locationDenied: {icon: MapPinOff, tone: 'danger', opensSettings: true},
  locationUnavailable: {icon: MapPinOff, tone: 'warning'},
  weakSignal: {icon: Satellite, tone: 'warning'},
  recovered: {icon: ShieldCheck, tone: 'success'},
  foregroundOnly: {
    icon: Smartphone,
    tone: 'warning',
    opensSettings: true,
    dismissAction: foregroundNoticeDismissed(),
  },
  battery: {icon: BatteryWarning, tone: 'warning', dismissAction: batteryNoticeDismissed()},
};

/** Returns the key of the most urgent banner, or undefined. */
function chooseBanner(recording, isLocationGranted, signal) {
  const isRecording = recording.track?.state === 'recording';
  const conditions = {
    storage: recording.isStorageFailing,
    locationDenied: recording.track !== null && !isLocationGranted,
    locationUnavailable: isRecording && signal?.isUnavailable,
    weakSignal: isRecording && signal?.quality === 'poor',
    recovered: recording.isRecovered,
    foregroundOnly: recording.mode === 'foreground' && !recording.isForegroundNoticeDismissed,
    battery: recording.batteryNotice === 'visible',
  };
  return Object.keys(conditions).find(key => conditions[key]);
}

/** Shows the most urgent notice about the open track, if any. `signal` adds those about GPS. */
export function RecordingBanner({signal}) {
  const {t} = useTranslation();
  const {shadows} = useTheme();
  const dispatch = useDispatch();
  const {isGranted, openSettings} = usePermission('location');
  const key = useSelector(state => chooseBanner(selectRecording(state), isGranted, signal));
  if (key === undefined) {
    return null;
  }
  const {icon, tone, opensSettings, dismissAction} = BANNERS[key];

  return (
    <Banner
      icon={icon}
      tone={tone}
      message={t(`recording.banner.${key}`)}
      actionLabel={opensSettings ? t('recording.banner.openSettings') : null}
      style={shadows.floating}
      onAction={openSettings}
      onDismiss={dismissAction ? () => dispatch(dismissAction) : null}
    />
  );
}
