import Locate from 'lucide-react-native/icons/locate';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {LocationPermissionSheet} from '../../components/LocationPermissionSheet';
import {showToast} from '../../components/showToast';

/**
 * Calls `onLocate` with the position, once the permission and a fix are there. `location` is the
 * result of `useLocationFix`.
 */
export function CenterOnMeButton({location: {fix, isGranted, isUnavailable}, onLocate}) {
  const {t} = useTranslation();
  const [isWaiting, setIsWaiting] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  useEffect(() => {
    if (isWaiting && fix) {
      setIsWaiting(false);
      onLocate({lat: fix.lat, lon: fix.lon});
    }
  }, [fix, isWaiting, onLocate]);

  function handlePress() {
    setIsWaiting(true);
    if (!isGranted) {
      setIsSheetVisible(true);
    } else if (!fix) {
      showToast(t(isUnavailable ? 'map.locationOff' : 'map.waitingForPosition'));
    }
  }

  return (
    <>
      <IconButton icon={Locate} label={t('map.centerOnMe')} size="medium" onPress={handlePress} />
      <LocationPermissionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
