import { router } from "expo-router";
import { Keyboard } from "react-native";

/** The camera opens above the form, which keeps all that was typed. */
export function scanAgain(): void {
  Keyboard.dismiss();
  router.navigate("/scan");
}
