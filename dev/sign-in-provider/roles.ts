import { generateKeyPairSync, randomUUID } from "node:crypto";
import { jwtVerify } from "jose";
import { createLocalProvider } from "./localProvider.ts";

/** The local Google treats every other domain as a Workspace that it hosts. */
export const DOMAIN_OUTSIDE_GOOGLE = "elsewhere.test";

/** Google answers in the query string and takes a fixed client secret. */
export function playGoogle(issuer: string, publicUrl: string) {
  const settings = {
    GOOGLE_ISSUER: issuer,
    GOOGLE_CLIENT_ID: "cubeslip-local",
    GOOGLE_CLIENT_SECRET: randomUUID(),
  };
  const provider = createLocalProvider({
    title: "Google",
    issuer,
    client: {
      client_id: settings.GOOGLE_CLIENT_ID,
      client_secret: settings.GOOGLE_CLIENT_SECRET,
      redirect_uris: [`${publicUrl}/auth/google/callback`],
    },
    emailClaims: (email, isVerified) => ({
      email,
      email_verified: isVerified,
      hd: email.endsWith(`@${DOMAIN_OUTSIDE_GOOGLE}`) ? undefined : email.split("@")[1],
    }),
  });
  return { provider, settings };
}

/** Apple only posts its answer, gives a refresh token, and takes a client secret that is signed. */
export function playApple(issuer: string, publicUrl: string) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const settings = {
    APPLE_ISSUER: issuer,
    APPLE_CLIENT_ID: "test.cubeslip.sign-in",
    APPLE_TEAM_ID: "LOCALTEAM1",
    APPLE_KEY_ID: "LOCALKEY01",
    APPLE_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
  };
  const provider = createLocalProvider({
    title: "Apple",
    issuer,
    client: {
      client_id: settings.APPLE_CLIENT_ID,
      client_secret: "never compared",
      redirect_uris: [`${publicUrl}/auth/apple/callback`],
      response_modes: ["form_post"],
      grant_types: ["authorization_code", "refresh_token"],
    },
    emailClaims: (email, isVerified) => ({ email, email_verified: String(isVerified) }),
  });

  provider.Client.prototype.compareClientSecret = (secret) =>
    jwtVerify(secret, publicKey, {
      algorithms: ["ES256"],
      issuer: settings.APPLE_TEAM_ID,
      subject: settings.APPLE_CLIENT_ID,
      audience: issuer,
      requiredClaims: ["iat", "exp"],
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === settings.APPLE_KEY_ID,
      () => false,
    );
  return { provider, settings };
}
