import { Dimensions } from "react-native";

/** Sets the phone's text size, as a multiple of the usual one. */
export function setTextSize(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
}
