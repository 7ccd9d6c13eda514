import {Image, View} from 'react-native';
import {createStyleHook} from '../theme';

/** A round, white-rimmed photo. Its parent supplies the accessible name. */
export function PhotoThumbnail({uri, size}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.rim, {width: size, height: size}]}>
      <Image source={{uri}} resizeMethod="resize" style={styles.image} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, shadows}) => ({
  rim: {padding: 3, borderRadius: radii.pill, backgroundColor: colors.white, ...shadows.floating},
  image: {flex: 1, borderRadius: radii.pill, backgroundColor: colors.shade},
}));
