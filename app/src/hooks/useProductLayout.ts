import { useWindowDimensions } from 'react-native';

const maxCompactWidth = 359;
const minLargeFontScale = 1.3;

export function useProductLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    /** Small phones get smaller graphics, so that the alert and the seals stay in the first viewport. */
    isCompact: width <= maxCompactWidth,
    /** Rows become columns, because large text does not fit beside a graphic. */
    hasLargeText: fontScale >= minLargeFontScale,
  };
}
