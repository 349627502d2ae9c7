export { SignedInStack as default } from "@/shell/SignedInStack";
export const unstable_settings = { anchor: "(tabs)" };
