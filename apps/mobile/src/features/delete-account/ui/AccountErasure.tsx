import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useLiveSession } from "@/entities/session/model/useSession";
import { useUserStorage } from "@/shared/storage";
import { EmptyState, ErrorState, Spinner } from "@/shared/ui";

/** Erases this phone's copy of a deleted account, and then ends its session. */
export function AccountErasure({ stopSync }: { stopSync: () => Promise<void> }) {
  const session = useLiveSession();
  const storage = useUserStorage();
  const { mutate: erase, isError } = useMutation({
    async mutationFn() {
      // A download under way would otherwise put a snapshot back.
      await stopSync();
      await storage.erase();
      await session.finishDeletion();
    },
  });

  useEffect(() => erase(), [erase]);

  if (!isError) {
    return (
      <EmptyState
        illustration={<Spinner />}
        title="Finishing the deletion…"
        message="The account is deleted. Its measurements are being erased from this phone."
      />
    );
  }
  return (
    <ErrorState
      title="This phone still holds a copy"
      message="The account is deleted, but its measurements could not be erased from this phone."
      onRetry={erase}
    />
  );
}
