import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme';

/** An icon on a tinted disc. `tone` is 'accent', 'warning', 'danger' or 'success'. */
export function IconBadge({icon: Icon, tone = 'accent', size = 44}) {
  const {colors} = useTheme();
  const discStyle = {width: size, height: size, borderRadius: size / 2};
  return (
    <View style={[styles.disc, discStyle, {backgroundColor: colors[`${tone}Soft`]}]}>
      <Icon size={size * 0.46} color={tone === 'accent' ? colors.accentText : colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({disc: {alignItems: 'center', justifyContent: 'center'}});
