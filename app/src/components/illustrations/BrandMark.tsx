import Svg, { Path } from 'react-native-svg';

import { brandGeometry } from './brandGeometry';
import { palette } from './palette';

const { viewBoxSize, octagonPath, octagonStrokeWidth, boltPath, boltStrokeWidth } = brandGeometry;

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`} aria-hidden>
      <Path
        d={octagonPath}
        fill={palette.night}
        stroke={palette.pink}
        strokeWidth={octagonStrokeWidth}
        strokeLinejoin="round"
      />
      <Path
        d={boltPath}
        fill={palette.yellow}
        stroke={palette.yellow}
        strokeWidth={boltStrokeWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
