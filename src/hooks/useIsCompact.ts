import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Whether a narrow screen or a large text size leaves too little room for side-by-side content. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
