import type { BrowserSignIn } from "@/shared/device";

const CLOSED_CHECK_MS = 500;

const returnLinks = new BroadcastChannel("sign-in-return");

/** A pop-up window plays the system browser. */
export const browser: BrowserSignIn = {
  returnUrl: `${location.origin}/auth/callback`,
  open: (url) =>
    new Promise((resolve) => {
      const popup = open(url, "sign-in", "width=420,height=640");
      const watch = setInterval(() => (!popup || popup.closed) && finish(null), CLOSED_CHECK_MS);
      returnLinks.onmessage = (event: MessageEvent<string>) => finish(event.data);

      function finish(link: string | null) {
        clearInterval(watch);
        popup?.close();
        resolve(link);
      }
    }),
};

/** Runs in the pop-up, once it has reached the return link. */
export function returnToApp(): void {
  returnLinks.postMessage(location.href);
}
