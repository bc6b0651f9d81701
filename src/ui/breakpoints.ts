import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from './theme';

const COMPACT_BREAKPOINT = 360;
const STACKED_BREAKPOINT = 270;

/** Returns the content width divided by the font scale, since larger text needs more width. */
function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale;
}

/** True if titles and images must shrink to leave width for the text beside them. */
export function useIsCompactLayout(): boolean {
  return useEffectiveWidth() < COMPACT_BREAKPOINT;
}

/** True if text needs the full width, so that side-by-side content must stack vertically. */
export function useIsStackedLayout(): boolean {
  return useEffectiveWidth() < STACKED_BREAKPOINT;
}
