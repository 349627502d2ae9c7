export type { Database, Reader, Topic, Transaction } from "./database";
export { definePreference, usePreference } from "./preferences";
export { openUserStorage, type UserStorage } from "./userStorage";
export { createStoredQueries, useStoredQuery } from "./storedQueries";
export { useDatabase, UserStorageContext, useUserStorage } from "./useUserStorage";
