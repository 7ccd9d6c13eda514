import {View} from 'react-native';
import {useTheme} from '../theme';
import {AppText} from './AppText';
import {useMapChipStyles} from './useMapChipStyles';

/** An ink pill over a map, with a Lucide `icon` and a `text`. `label` is its accessible name. */
export function MapChip({icon: Icon, text, label}) {
  const {colors} = useTheme();
  const styles = useMapChipStyles();
  return (
    <View style={styles.chip}>
      <Icon size={18} color={colors.white} />
      <AppText variant="bodyStrong" color="white" aria-label={label} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}
