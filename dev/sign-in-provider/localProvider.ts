import { generateKeyPairSync, randomUUID } from "node:crypto";
import { text } from "node:stream/consumers";
import { interactionPolicy, Provider, type ClientMetadata } from "oidc-provider";
import { loginPage } from "./loginPage.ts";
import { memoryStore } from "./memoryStore.ts";

const UNVERIFIED = "unverified:";
const LIFETIME_SECONDS = 3600;
const LIFETIME_NAMES = [
  "AccessToken",
  "Grant",
  "IdToken",
  "Interaction",
  "RefreshToken",
  "Session",
];

/** The provider to play. */
interface Role {
  title: string;
  issuer: string;
  client: ClientMetadata;
  /** What its ID tokens say of an email. */
  emailClaims: (email: string, isVerified: boolean) => object;
}

/** A real OpenID Connect provider in which an email address is the whole account. */
export function createLocalProvider({ title, issuer, client, emailClaims }: Role): Provider {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: "select_account", requestable: true }));

  const provider = new Provider(issuer, {
    adapter: memoryStore,
    clients: [{ token_endpoint_auth_method: "client_secret_post", ...client }],
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: [randomUUID()] },
    ttl: Object.fromEntries(LIFETIME_NAMES.map((name) => [name, LIFETIME_SECONDS])),
    features: {
      devInteractions: { enabled: false },
      revocation: {
        enabled: true,
        allowedPolicy: (_context, app, token) => token.clientId === app.clientId,
      },
    },
    interactions: { policy, url: (_context, { uid }) => `${issuer}/login/${uid}` },
    issueRefreshToken: (_context, app) => app.grantTypeAllowed("refresh_token"),
    expiresWithSession: () => false,
    // Google and Apple both put the email in the ID token.
    conformIdTokenClaims: false,
    claims: { email: ["email", "email_verified", "hd"] },
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({
        sub: accountId,
        ...emailClaims(accountId.replace(UNVERIFIED, ""), !accountId.startsWith(UNVERIFIED)),
      }),
    }),
    renderError: (context, { error, error_description }) => {
      context.type = "text";
      context.body = `Sign-in failed (${error}): ${error_description}`;
    },
  });

  provider.use(async (context, next) => {
    if (!context.path.startsWith("/login/")) return next();

    await provider.interactionDetails(context.req, context.res);
    if (context.method === "GET") {
      context.body = loginPage(title);
      return;
    }
    const form = new URLSearchParams(await text(context.req));
    const result = await resultOfLogin(provider, client.client_id, form);
    context.status = 303;
    context.redirect(await provider.interactionResult(context.req, context.res, result));
  });

  // Nobody stays signed in, so each visit asks again and can be someone else.
  provider.use(async (context, next) => {
    await next();
    await context.oidc?.session?.destroy();
  });

  return provider;
}

async function resultOfLogin(provider: Provider, clientId: string, form: URLSearchParams) {
  if (form.has("cancel")) return { error: "access_denied" };

  const accountId = `${form.has("verified") ? "" : UNVERIFIED}${form.get("email")}`;
  const grant = new provider.Grant({ accountId, clientId });
  grant.addOIDCScope("openid email");
  return { login: { accountId }, select_account: {}, consent: { grantId: await grant.save() } };
}
