import { Image } from 'expo-image';
import { useState } from 'react';
import { View, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { usePhotoUri } from '../../hooks/useDrafts';
import { defineStyles, radii } from '../../theme';

interface Props {
  fileName: string;
  label: string;
  /** `width` fills a low frame and pans vertically, so that small print is legible without zooming. */
  fit: 'contain' | 'width';
  /** Must give the frame a height. */
  style: StyleProp<ViewStyle>;
}

/** A double tap zooms straight to this scale. */
const maxScale = 4;

/** Zooms with a pinch or a double tap. Give it `fileName` as its `key` to reset the zoom. */
export function ZoomablePhoto({ fileName, label, fit, style }: Props) {
  const styles = useStyles();
  const uri = usePhotoUri(fileName);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const [aspectRatio, setAspectRatio] = useState(3 / 4);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      {uri && frame && (
        <ResumableZoom extendGestures maxScale={maxScale}>
          {/* Downscaling to the view's size would blur the small print when zoomed. */}
          <Image
            source={{ uri }}
            allowDownscaling={false}
            cachePolicy="none"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={fitContainer(aspectRatio, {
              width: frame.width,
              height: fit === 'width' ? Infinity : frame.height,
            })}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
}));
