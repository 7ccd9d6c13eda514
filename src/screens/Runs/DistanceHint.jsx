import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {LocationPermissionSheet} from '../../components/LocationPermissionSheet';
import {Touchable} from '../../components/Touchable';
import {createStyleHook, useTheme} from '../../theme';

/** Says why the list cannot be sorted by distance, and leads to the permission if that is why. */
export function DistanceHint({location}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (location.isGranted) {
    return (
      <View style={styles.hint}>
        <LocateOff size={16} color={colors.textSecondary} />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {t(location.isUnavailable ? 'runs.distanceHint.unavailable' : 'runs.distanceHint.noFix')}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Touchable style={styles.hint} onPress={() => setIsSheetVisible(true)}>
        <MapPin size={16} color={colors.accentText} />
        <AppText variant="captionStrong" color="accentText" style={styles.text}>
          {t('runs.distanceHint.noPermission')}
        </AppText>
      </Touchable>
      <LocationPermissionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStyleHook(({spacing, touchTargets}) => ({
  hint: {
    minHeight: touchTargets.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  text: {flex: 1},
}));
