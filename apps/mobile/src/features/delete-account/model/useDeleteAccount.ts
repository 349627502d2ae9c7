import { useMutation } from "@tanstack/react-query";
import { useLiveSession } from "@/entities/session/model/useSession";
import { deleteAccount } from "@/shared/api";
import { useDevice } from "@/shared/device";

/** The server goes first, so that a failure there leaves the phone's copy whole. */
export function useDeleteAccount() {
  const { dialogs } = useDevice();
  const session = useLiveSession();
  return useMutation({
    async mutationFn() {
      const confirmed = await dialogs.confirm({
        title: "Delete your account?",
        message: `Every measurement and snapshot of ${session.user.email} will be deleted from the server and your phones. This cannot be undone, so export what you need first.`,
        confirmLabel: "Delete account",
        cancelLabel: "Keep account",
      });
      if (!confirmed) return;
      await deleteAccount(session.http);
      await session.markAccountDeleted();
    },
  });
}
