import { ApiFailure } from "../http/failure.ts";

/** The one answer that makes a phone wipe its copy of the account. */
export function accountDeleted(): ApiFailure {
  return new ApiFailure("account_deleted", "This account has been deleted.");
}
