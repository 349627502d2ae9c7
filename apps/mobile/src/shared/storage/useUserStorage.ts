import { requiredContext } from "@/shared/lib/requiredContext";
import type { Database } from "./database";
import type { UserStorage } from "./userStorage";

export const [UserStorageContext, useUserStorage] =
  requiredContext<UserStorage>("UserStorageContext");

export function useDatabase(): Database {
  return useUserStorage().db;
}
