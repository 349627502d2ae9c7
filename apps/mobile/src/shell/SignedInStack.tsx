import { Stack } from "expo-router";
import { useStore } from "zustand";
import { LiveSessionContext, useSessionStore } from "@/entities/session/model/useSession";
import { DeletionProvider } from "@/features/delete-measurement/ui/DeletionProvider";
import { SyncProvider } from "@/features/sync/ui/SyncProvider";
import { SyncTriggers } from "@/features/sync/ui/SyncTriggers";
import { AccountErasurePage } from "@/pages/AccountErasurePage";
import { DraftProvider } from "./DraftProvider";
import { UserStorageProvider } from "./UserStorageProvider";
import { useStackOptions } from "./useStackOptions";

/** Keyed by the user, so that no state of one person's outlives their sign-in. */
export function SignedInStack() {
  const { session, mustErase } = useStore(useSessionStore());
  const stackOptions = useStackOptions();
  if (!session) return null;
  return (
    <LiveSessionContext key={session.user.id} value={session}>
      <UserStorageProvider userId={session.user.id}>
        <SyncProvider>
          {mustErase ? (
            <AccountErasurePage />
          ) : (
            <DeletionProvider>
              <DraftProvider>
                <Stack screenOptions={stackOptions} />
                <SyncTriggers />
              </DraftProvider>
            </DeletionProvider>
          )}
        </SyncProvider>
      </UserStorageProvider>
    </LiveSessionContext>
  );
}
