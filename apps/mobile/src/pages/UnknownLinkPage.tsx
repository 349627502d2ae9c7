import { Redirect } from "expo-router";

export function UnknownLinkPage() {
  return <Redirect href="/" />;
}
