import { useWindowDimensions } from "react-native";

/** Text in the bars and over the picture grows this far, or no room would be left to mark in. */
export const MOST_BAR_TEXT_SCALE = 1.3;

/** Whether text is so large that what sits side by side must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MOST_BAR_TEXT_SCALE;
}
