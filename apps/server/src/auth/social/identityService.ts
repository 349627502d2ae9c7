import { findOrCreateUser } from "../../account/accountRepository.ts";
import type { Backend } from "../../backend.ts";
import { findLinkedUserId, saveIdentity, type SealedGrant } from "./identityRepository.ts";
import type { ProviderIdentity, ProviderName } from "./signInProvider.ts";

/**
 * The id of the account that a provider's user signs in to. A known subject keeps its account
 * whatever its email has become; a new one needs a verified email, or gets nothing.
 */
export async function linkIdentity(
  { db, keys, now }: Backend,
  provider: ProviderName,
  { subject, verifiedEmail, grant }: ProviderIdentity,
): Promise<string | null> {
  let userId = await findLinkedUserId(db, provider, subject);
  if (!userId) {
    if (!verifiedEmail) return null;
    userId = await findOrCreateUser(db, verifiedEmail, now());
  }
  const sealedGrant = grant && (await keys.seal(grant));
  await saveIdentity(db, { provider, subject, userId, sealedGrant });
  return userId;
}

export async function revokeGrant({ keys, providers }: Backend, grant: SealedGrant) {
  await providers.get(grant.provider)?.revoke(await keys.unseal(grant.sealedGrant));
}
