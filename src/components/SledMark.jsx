import Svg, {Path} from 'react-native-svg';

/** The app's sled mark. It takes a Lucide icon's `size` and `color`. */
export function SledMark({size = 24, color}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d="M1.98 14.66L14.43 17.3C18.06 18.07 21.16 15.82 21.91 12.29C22.48 9.59 21.3 7.4 19.25 6.96C17.86 6.67 16.64 7.38 16.36 8.68M3.94 10.02L21.22 13.7M7.65 10.81L5.6 15.43M13.23 12L13.22 17.05"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
