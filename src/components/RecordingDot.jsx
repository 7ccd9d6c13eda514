import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme';

/** A status light: orange with a halo while recording, else gray. */
export function RecordingDot({isRecording}) {
  const {colors} = useTheme();
  const backgroundColor = isRecording ? colors.runLine : colors.textSecondary;
  return (
    <View style={styles.container}>
      {isRecording ? <View style={[styles.halo, {backgroundColor}]} /> : null}
      <View style={[styles.dot, {backgroundColor}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {width: 18, height: 18, alignItems: 'center', justifyContent: 'center'},
  halo: {...StyleSheet.absoluteFill, borderRadius: 9, opacity: 0.3},
  dot: {width: 10, height: 10, borderRadius: 5},
});
