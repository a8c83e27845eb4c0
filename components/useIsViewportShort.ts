import { useWindowDimensions } from 'react-native';

const MINIMUM_HEIGHT = 700;

/** True on a small phone or with large text, where decoration gives its room to content. */
export function useIsViewportShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MINIMUM_HEIGHT * fontScale;
}
