import { SignJWT } from "jose";
import type { Settings } from "../../settings.ts";
import { createSignInProvider, type ProviderName, type SignInProvider } from "./signInProvider.ts";

/** The providers that the operator has given settings for. */
export function configuredProviders(settings: Settings): Map<ProviderName, SignInProvider> {
  const { GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET, APPLE_CLIENT_ID, APPLE_PRIVATE_KEY } = settings;
  const providers = new Map<ProviderName, SignInProvider>();

  if (GOOGLE_CLIENT_ID && GOOGLE_CLIENT_SECRET) {
    const google = createSignInProvider({
      issuer: settings.GOOGLE_ISSUER,
      clientId: GOOGLE_CLIENT_ID,
      clientSecret: async () => GOOGLE_CLIENT_SECRET,
      redirectUri: `${settings.PUBLIC_URL}/auth/google/callback`,
      usesPkce: true,
      // On a shared phone, the browser's last Google account may be a colleague's.
      extraParameters: { prompt: "select_account" },
      // An address that Google does not host stays "verified" after its owner has left the company.
      speaksFor: ({ email, hd }) => email.endsWith("@gmail.com") || Boolean(hd),
    });
    providers.set("google", google);
  }

  if (APPLE_CLIENT_ID && APPLE_PRIVATE_KEY) {
    const apple = createSignInProvider({
      issuer: settings.APPLE_ISSUER,
      clientId: APPLE_CLIENT_ID,
      // Apple has no fixed secret. It takes a token signed with the team's key.
      clientSecret: () =>
        new SignJWT({ iss: settings.APPLE_TEAM_ID, sub: APPLE_CLIENT_ID })
          .setProtectedHeader({ alg: "ES256", kid: settings.APPLE_KEY_ID })
          .setAudience(settings.APPLE_ISSUER)
          .setIssuedAt()
          .setExpirationTime("5 minutes")
          .sign(APPLE_PRIVATE_KEY),
      redirectUri: `${settings.PUBLIC_URL}/auth/apple/callback`,
      // Apple documents no PKCE, so the nonce alone ties its code to the visit.
      usesPkce: false,
      // Apple gives the email only in a posted answer.
      extraParameters: { response_mode: "form_post" },
      speaksFor: () => true,
    });
    providers.set("apple", apple);
  }

  return providers;
}
