import { fonts } from "@cubeslip/design-tokens";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import bold from "pretendard-std/dist/public/static/PretendardStd-Bold.otf";
import medium from "pretendard-std/dist/public/static/PretendardStd-Medium.otf";
import regular from "pretendard-std/dist/public/static/PretendardStd-Regular.otf";
import semibold from "pretendard-std/dist/public/static/PretendardStd-SemiBold.otf";

/** True once text can be drawn. A font that fails to load leaves the system's in its place. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: regular,
    [fonts.medium]: medium,
    [fonts.semibold]: semibold,
    [fonts.bold]: bold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
