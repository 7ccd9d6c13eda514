import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const FADE_OVERHANG = 16;

/** Fades a map to `color` behind the status bar, so that its clock stays legible. */
export function StatusBarFade({color}) {
  const id = `fade${useId().replace(/\W/g, '')}`;
  const height = useSafeAreaInsets().top + FADE_OVERHANG;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.95} />
            <Stop offset="0.55" stopColor={color} stopOpacity={0.75} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
});
