import { useMutation } from "@tanstack/react-query";
import { useLiveSession } from "@/entities/session/model/useSession";
import { useDevice } from "@/shared/device";
import { countUnsentAfterSync, type UnsentWork } from "./lastSync";
import { signOutQuestion } from "./signOutQuestion";

export function useSignOut(work: UnsentWork) {
  const { dialogs } = useDevice();
  const session = useLiveSession();
  return useMutation({
    async mutationFn() {
      const pendingCount = await countUnsentAfterSync(work);
      // That sync may have found the sign-in expired or the account deleted.
      if (session.hasEnded()) return;
      if (await dialogs.confirm(signOutQuestion(pendingCount, session.user.email))) {
        await session.signOut();
      }
    },
  });
}
