import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import type { BrowserSignIn } from "@/shared/device";

const returnUrl = createURL("auth/callback");

export const browser: BrowserSignIn = {
  returnUrl,
  async open(url) {
    // A private session, so that the next person on a shared iPhone is not let in as this one.
    const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return result.type === "success" ? result.url : null;
  },
};
