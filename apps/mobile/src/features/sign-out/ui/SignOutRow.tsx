import { ActionRow, Banner } from "@/shared/ui";
import type { UnsentWork } from "../model/lastSync";
import { useSignOut } from "../model/useSignOut";

export function SignOutRow({ sync }: { sync: UnsentWork }) {
  const { mutate: signOut, isPending, isError } = useSignOut(sync);
  return (
    <ActionRow
      label="Sign out"
      icon="log-out-outline"
      busy={isPending}
      onPress={signOut}
      notice={
        isError && (
          <Banner
            tone="danger"
            title="You are still signed in"
            message="This phone could not remove your sign-in."
            action={{ label: "Retry", onPress: signOut }}
          />
        )
      }
    />
  );
}
