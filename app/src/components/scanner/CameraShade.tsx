import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colorsByScheme } from '../../theme';

const shadeColor = colorsByScheme.dark.background;

/** Darkens the top and bottom of a camera preview, so that the controls over it stay legible. */
export function CameraShade() {
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.shade}>
      <Defs>
        <LinearGradient id="cameraShade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={shadeColor} stopOpacity={0.92} />
          <Stop offset="0.13" stopColor={shadeColor} stopOpacity={0.7} />
          <Stop offset="0.32" stopColor={shadeColor} stopOpacity={0.08} />
          <Stop offset="0.56" stopColor={shadeColor} stopOpacity={0.08} />
          <Stop offset="1" stopColor={shadeColor} stopOpacity={0.92} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cameraShade)" />
    </Svg>
  );
}

const styles = StyleSheet.create({ shade: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });
