import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Shape } from './shapes';

interface IllustrationProps {
  shapes: Shape[];
  viewBoxSize: number;
  size: number;
}

function renderShape(shape: Shape, index: number) {
  if ('shapes' in shape) {
    return (
      <G key={index} transform={shape.transform}>
        {shape.shapes.map(renderShape)}
      </G>
    );
  }
  return <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...shape} />;
}

/** A square, decorative drawing, hidden from screen readers. */
export const Illustration = memo(function Illustration({ shapes, viewBoxSize, size }: IllustrationProps) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`} aria-hidden>
      {shapes.map(renderShape)}
    </Svg>
  );
});
