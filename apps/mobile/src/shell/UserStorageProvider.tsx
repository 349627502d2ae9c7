import { QueryClientProvider, type QueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { useDevice } from "@/shared/device";
import {
  createStoredQueries,
  openUserStorage,
  UserStorageContext,
  type UserStorage,
} from "@/shared/storage";
import { ErrorState, LoadingState } from "@/shared/ui";
import { ScreenFrame } from "@/widgets/screen-frame";

type Opening = "opening" | "failed" | { storage: UserStorage; queries: QueryClient };

/** Holds a user's database and folders open for as long as it is mounted. */
export function UserStorageProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const device = useDevice();
  const [opening, setOpening] = useState<Opening>("opening");
  const [attempt, setAttempt] = useState(1);

  useEffect(() => {
    const opened = openUserStorage(device, userId).catch(() => null);
    void opened.then((storage) => {
      setOpening(storage ? { storage, queries: createStoredQueries(storage.db) } : "failed");
    });
    return () => void opened.then((storage) => storage?.close());
  }, [device, userId, attempt]);

  function retry() {
    setOpening("opening");
    setAttempt(attempt + 1);
  }

  if (opening === "opening") return <LoadingState />;
  if (opening === "failed") {
    return (
      <ScreenFrame>
        <ErrorState
          title="Your measurements could not be opened"
          message="If this phone is short of storage, free some and try again."
          onRetry={retry}
        />
      </ScreenFrame>
    );
  }
  return (
    <UserStorageContext value={opening.storage}>
      <QueryClientProvider client={opening.queries}>{children}</QueryClientProvider>
    </UserStorageContext>
  );
}
