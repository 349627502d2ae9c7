import { listProviders, redeemSignIn, wasRefusedAs } from "@/shared/api";
import { providerPage, type Provider } from "../api/providerPage";
import { attempt, problemOf, type SignInParts } from "./signInState";
import { describeReturnError } from "./providerWords";

const VISIT_KEY = "sign-in-visit";

interface Visit {
  provider: Provider;
  codeVerifier: string;
}

/** The query of the link by which the browser comes back. */
export type ReturnQuery = { code?: string; error?: string };

/** Sign-in through Google or Apple, in the system browser. */
export function providerSignIn({ state, sessions, device, http }: SignInParts) {
  const { secrets, browser } = device;
  const codesSeen = new Set<string>();

  async function loadProviders() {
    try {
      const { providers } = await listProviders(http);
      state.setState({ providers, listingProblem: undefined });
    } catch (error) {
      state.setState({ listingProblem: problemOf(error, retryListing) });
    }
  }

  function retryListing() {
    state.setState({ listingProblem: undefined });
    return loadProviders();
  }

  async function continueWith(provider: Provider) {
    if (state.getState().activity) return;
    await attempt(state, provider, async () => {
      const { url, codeVerifier } = await providerPage(device, provider);
      // Stored first, and kept when the browser closes with no link: Android can kill the app
      // meanwhile, or deliver the link to the router alone.
      await secrets.set(VISIT_KEY, JSON.stringify({ provider, codeVerifier } satisfies Visit));
      const link = await browser.open(url);
      if (link) await returnFromBrowser(Object.fromEntries(new URL(link).searchParams));
    });
  }

  /** Takes the return link from the browser's result or from the router. Android gives it to both. */
  async function returnFromBrowser({ code, error }: ReturnQuery) {
    if (sessions.getState().session || error === "cancelled") return;
    if (code !== undefined && codesSeen.has(code)) return;
    if (code !== undefined) codesSeen.add(code);

    await attempt(state, "redeeming", async () => {
      const json = await secrets.get(VISIT_KEY);
      // This phone did not ask for the link, or has used it already.
      if (json === null) return;
      const visit = JSON.parse(json) as Visit;
      if (code === undefined) offerAnotherVisit(visit, error);
      else await redeem(visit, code);
    });
  }

  async function redeem(visit: Visit, code: string) {
    try {
      const session = await redeemSignIn({ code, codeVerifier: visit.codeVerifier }, http);
      await sessions.getState().begin(session);
      await secrets.remove(VISIT_KEY);
    } catch (error) {
      if (!wasRefusedAs("code_expired", error)) throw error;
      offerAnotherVisit(visit, "expired");
    }
  }

  function offerAnotherVisit({ provider }: Visit, error: string | undefined) {
    const retry = () => continueWith(provider);
    state.setState({ problem: { ...describeReturnError(provider, error), retry } });
  }

  return { loadProviders, continueWith, returnFromBrowser };
}
