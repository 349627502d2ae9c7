import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from "openid-client";

export const APP_LINK = "cubeslip://auth/callback";

/** Goes through a provider's sign-in as a browser would, and stops at the link into the app. */
export async function signInAtProvider(
  server: { url: string },
  provider: string,
  loginForm: Record<string, string>,
) {
  const codeVerifier = randomPKCECodeVerifier();
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);
  const query = new URLSearchParams({ codeChallenge, returnTo: APP_LINK });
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

  const loginPage = await open(`${server.url}/auth/${provider}/start?${query}`);
  let page = await open(loginPage.url, new URLSearchParams(loginForm));

  const postedTo = page.html.match(/action="(.+?)"/)?.[1];
  if (postedTo) {
    const form = new URLSearchParams();
    for (const [, name = "", value = ""] of page.html.matchAll(/name="(\w+)" value="(.*?)"/g)) {
      form.set(name, value);
    }
    page = await open(postedTo, form);
  }
  const code = new URL(page.url).searchParams.get("code");
  return { link: page.url, code, codeVerifier, visited, postedTo };
}
