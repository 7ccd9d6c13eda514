import {StyleSheet, View} from 'react-native';

export function BlurView({style}) {
  return <View style={[styles.blur, style]} />;
}

const styles = StyleSheet.create({
  blur: {backdropFilter: 'blur(20px) saturate(1.6)', backgroundColor: 'rgba(20, 20, 24, 0.7)'},
});
