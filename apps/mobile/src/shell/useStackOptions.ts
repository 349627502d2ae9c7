import { useColors } from "@/shared/theme";

/** Pages draw their own top bar. */
export function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().page } };
}
