import { useWindowDimensions } from 'react-native';

export const LARGE_FONT_SCALE = 1.5;

/** True when long words need the room of an icon or a picture beside them. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
