import type { UserDefaults } from "@cubeslip/freight";
import type { FastifyBaseLogger } from "fastify";
import { listGrants } from "../auth/social/identityRepository.ts";
import { revokeGrant } from "../auth/social/identityService.ts";
import type { Backend } from "../backend.ts";
import { removeUserFolder } from "../media/snapshotFiles.ts";
import { accountDeleted } from "./accountDeleted.ts";
import {
  deleteUserRows,
  keepNewerDefaults,
  listDeletedUsersWithFiles,
  markFilesRemoved,
} from "./accountRepository.ts";

export async function saveDefaults({ db }: Backend, userId: string, defaults: UserDefaults) {
  const updatedAt = new Date(defaults.updatedAt).toISOString();
  const winner = await keepNewerDefaults(db, userId, { ...defaults, updatedAt });
  if (!winner) throw accountDeleted();
  return winner;
}

export async function deleteAccount(backend: Backend, userId: string, log: FastifyBaseLogger) {
  const grants = await listGrants(backend.db, userId);
  await deleteUserRows(backend.db, userId, backend.now());
  // After a restore from an earlier backup, the operator repeats the deletions that the log names.
  log.warn({ userId }, "Account deleted");

  // The account is gone whatever happens next, so the caller is not told otherwise.
  await removeFilesOf(backend, userId).catch((err: unknown) =>
    log.error({ err }, "A deleted account's files are left for the next clean-up"),
  );
  for (const grant of grants) {
    await revokeGrant(backend, grant).catch((err: unknown) =>
      log.error({ err }, "A provider could not be told of a deleted account"),
    );
  }
}

/** Finishes deletions that were cut off between the rows and the files. */
export async function removeDeletedUsersFiles(backend: Backend): Promise<void> {
  for (const userId of await listDeletedUsersWithFiles(backend.db)) {
    await removeFilesOf(backend, userId);
  }
}

async function removeFilesOf({ db, mediaDir }: Backend, userId: string): Promise<void> {
  await removeUserFolder(mediaDir, userId);
  await markFilesRemoved(db, userId);
}
