import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from "openid-client";

export const APP_LINK = "cubeslip://auth/callback";

/** Begins a provider's sign-in as the app would, and gives what the app needs to redeem it. */
export async function signInAtProvider(
  server: { url: string },
  provider: string,
  loginForm: Record<string, string>,
) {
  const codeVerifier = randomPKCECodeVerifier();
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);
  const query = new URLSearchParams({ codeChallenge, returnTo: APP_LINK });
  const trip = await followProviderPages(
    `${server.url}/auth/${provider}/start?${query}`,
    loginForm,
  );
  return { ...trip, code: new URL(trip.link).searchParams.get("code"), codeVerifier };
}

/** Goes through a provider's pages as a browser would, and stops at the link into the app. */
export async function followProviderPages(startUrl: string, loginForm: Record<string, string>) {
  const cookies = new Map<string, string>();
  const visited: string[] = [];

  async function open(url: string, form?: URLSearchParams): Promise<{ url: string; html: string }> {
    if (url.startsWith(APP_LINK)) return { url, html: "" };
    visited.push(url);
    const answer = await fetch(url, {
      method: form ? "POST" : "GET",
      body: form,
      redirect: "manual",
      headers: { cookie: [...cookies.values()].join("; ") },
    });
    for (const cookie of answer.headers.getSetCookie()) {
      cookies.set(cookie.replace(/=.*/, ""), cookie.replace(/;.*/, ""));
    }
    const html = await answer.text();
    const location = answer.headers.get("location");
    return location ? open(new URL(location, url).href) : { url, html };
  }

  const loginPage = await open(startUrl);
  let page = await open(loginPage.url, new URLSearchParams(loginForm));

  const postedTo = page.html.match(/action="(.+?)"/)?.[1];
  if (postedTo) {
    const form = new URLSearchParams();
    for (const [, name = "", value = ""] of page.html.matchAll(/name="(\w+)" value="(.*?)"/g)) {
      form.set(name, value);
    }
    page = await open(postedTo, form);
  }
  return { link: page.url, visited, postedTo };
}
