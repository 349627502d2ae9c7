import * as oidc from "openid-client";
import { z } from "zod";
import { emailAddressSchema } from "../email/emailSchemas.ts";

const PROVIDER_TIMEOUT_SECONDS = 10;

export const providerNameSchema = z.enum(["google", "apple"]);
export type ProviderName = z.infer<typeof providerNameSchema>;

/** What sets one OpenID Connect provider apart from another. */
interface ProviderProfile {
  issuer: string;
  clientId: string;
  clientSecret: () => Promise<string>;
  redirectUri: string;
  usesPkce: boolean;
  extraParameters: Record<string, string>;
  /** Whether its word that this email is verified can be taken. */
  speaksFor: (claims: z.infer<typeof verifiedEmailClaims>) => boolean;
}

/** The values that tie a provider's answer to the visit that we began. */
export interface VisitChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface ProviderIdentity {
  subject: string;
  verifiedEmail?: string;
  /** The provider's refresh token, if it gave one. */
  grant?: string;
}

// Apple sends the flag as a boolean or as text. `hd` is the domain of a Google Workspace.
const verifiedEmailClaims = z.object({
  email: emailAddressSchema,
  email_verified: z.literal([true, "true"]),
  hd: z.string().optional(),
});

export type SignInProvider = ReturnType<typeof createSignInProvider>;

export function createSignInProvider(profile: ProviderProfile) {
  return {
    async signInPage({ state, nonce, codeVerifier }: VisitChecks): Promise<string> {
      const url = oidc.buildAuthorizationUrl(await discover(profile), {
        redirect_uri: profile.redirectUri,
        scope: "openid email",
        state,
        nonce,
        ...profile.extraParameters,
        ...(profile.usesPkce && {
          code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
          code_challenge_method: "S256",
        }),
      });
      // Apple asks for %20, not +, between scopes.
      return url.href.replaceAll("+", "%20");
    },

    async identify(answer: Record<string, string>, checks: VisitChecks): Promise<ProviderIdentity> {
      const answerUrl = new URL(`${profile.redirectUri}?${new URLSearchParams(answer)}`);
      const tokens = await oidc.authorizationCodeGrant(await discover(profile), answerUrl, {
        expectedState: checks.state,
        expectedNonce: checks.nonce,
        pkceCodeVerifier: profile.usesPkce ? checks.codeVerifier : undefined,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error("The provider sent no ID token.");
      const { data: verified } = verifiedEmailClaims.safeParse(claims);
      return {
        subject: claims.sub,
        verifiedEmail: verified && profile.speaksFor(verified) ? verified.email : undefined,
        grant: tokens.refresh_token,
      };
    },

    async revoke(grant: string): Promise<void> {
      const configuration = await discover(profile);
      await oidc.tokenRevocation(configuration, grant, { token_type_hint: "refresh_token" });
    },
  };
}

// Asked anew each time: sign-ins are rare, and so a provider's outage cannot stop our start.
async function discover({ issuer, clientId, clientSecret }: ProviderProfile) {
  const authentication = oidc.ClientSecretPost(await clientSecret());
  return oidc.discovery(new URL(issuer), clientId, undefined, authentication, {
    timeout: PROVIDER_TIMEOUT_SECONDS,
    execute: issuer.startsWith("http:") ? [oidc.allowInsecureRequests] : [],
  });
}
