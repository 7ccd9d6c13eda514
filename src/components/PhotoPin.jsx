import {View} from 'react-native';
import {createStyleHook} from '../theme';
import {PhotoThumbnail} from './PhotoThumbnail';

const PHOTO_SIZE = 44;

/** A photo on a stem, so that it leaves the line and the markers at its position visible. */
export function PhotoPin({uri}) {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <PhotoThumbnail uri={uri} size={PHOTO_SIZE} />
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  pin: {alignItems: 'center'},
  stem: {
    width: 4,
    height: 14,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.white,
    borderBottomLeftRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
    backgroundColor: colors.ink,
  },
}));
