import { darkColors, lightColors, type Colors } from "@cubeslip/design-tokens";
import { StyleSheet, useColorScheme } from "react-native";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}

/** Builds a style sheet for each scheme, and returns the hook that picks the phone's. */
export function stylesFor<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(lightColors));
  const dark = StyleSheet.create(describe(darkColors));
  return function useStyles() {
    return useColorScheme() === "dark" ? dark : light;
  };
}
