import { base64url } from "rfc4648";
import type { ListProviders200ProvidersItem, VisitProviderParams } from "@/shared/api";
import type { DeviceServices } from "@/shared/device";

const VERIFIER_BYTES = 32;

export type Provider = ListProviders200ProvidersItem;

/** The address that leads to a provider's sign-in, and the PKCE verifier that will redeem its code. */
export async function providerPage(
  { crypto, network, browser }: Pick<DeviceServices, "crypto" | "network" | "browser">,
  provider: Provider,
) {
  const codeVerifier = base64url.stringify(crypto.randomBytes(VERIFIER_BYTES), { pad: false });
  const digest = await crypto.sha256(new TextEncoder().encode(codeVerifier));
  const query: VisitProviderParams = {
    codeChallenge: base64url.stringify(digest, { pad: false }),
    returnTo: browser.returnUrl,
  };
  const url = `${network.serverUrl}/auth/${provider}/start?${new URLSearchParams(query)}`;
  return { url, codeVerifier };
}
