import { createContext, type PropsWithChildren } from "react";
import { useWindowDimensions } from "react-native";

/** Text in a fixed bar or over a picture grows this far, or it would leave no room for the rest. */
const MOST_BAR_TEXT_SCALE = 1.3;

/** Null where text follows the phone's setting in full. */
export const BarTextScaleContext = createContext<number | null>(null);

export function useBarTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MOST_BAR_TEXT_SCALE);
}

/** Limits the growth of all the text inside it. */
export function BarTextLimit({ children }: PropsWithChildren) {
  return <BarTextScaleContext value={useBarTextScale()}>{children}</BarTextScaleContext>;
}

/** Whether text is so large that what sits side by side must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MOST_BAR_TEXT_SCALE;
}
