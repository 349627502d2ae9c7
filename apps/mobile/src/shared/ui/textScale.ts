import { useWindowDimensions } from "react-native";

/** Text in a fixed bar or over a picture grows this far, or it would leave no room for the rest. */
export const MOST_BAR_TEXT_SCALE = 1.3;

/** Whether text is so large that what sits side by side must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MOST_BAR_TEXT_SCALE;
}
