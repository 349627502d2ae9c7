import { QueryClient, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import type { Database, Topic } from "./database";
import { useDatabase } from "./useUserStorage";

/** The cache of what screens read from one user's database. A write reloads its topic's queries. */
export function createStoredQueries(db: Database): QueryClient {
  const local = { networkMode: "always", retry: false } as const;
  const queries = new QueryClient({
    defaultOptions: {
      queries: { ...local, staleTime: Infinity, gcTime: 0 },
      // Not 0: a mutation that outlives its screen is polled at this interval.
      mutations: { ...local, gcTime: 250 },
    },
  });
  db.onWrite((topic) => {
    // Invalidating alone would let a first load that began before the write stand.
    const filter = { queryKey: [topic] };
    void queries.cancelQueries(filter).then(() => queries.invalidateQueries(filter));
  });
  return queries;
}

/** Reads from the user's database, and again after each write to the topic that starts the key. */
export function useStoredQuery<Data>(
  queryKey: [Topic, ...unknown[]],
  read: (db: Database) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, "enabled" | "placeholderData">,
) {
  const db = useDatabase();
  return useQuery<Data>({ ...options, queryKey, queryFn: () => read(db) });
}
