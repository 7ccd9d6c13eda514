import {View} from 'react-native';
import {createStyleHook} from '../theme';

/** `ratio` runs from 0 to 1. `label` is the accessible name. */
export function ProgressBar({ratio, label}) {
  const styles = useStyles();
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  track: {height: 8, borderRadius: radii.pill, backgroundColor: colors.inset, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.accentText},
}));
