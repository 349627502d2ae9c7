import { Stack } from "expo-router";
import { useSignedInUser } from "@/entities/session/model/useSession";
import { DeletionProvider } from "@/features/delete-measurement/ui/DeletionProvider";
import { UserStorageProvider } from "./UserStorageProvider";
import { useStackOptions } from "./useStackOptions";

/** Keyed by the user, so that no state of one person's outlives their sign-in. */
export function SignedInStack() {
  const user = useSignedInUser();
  const stackOptions = useStackOptions();
  if (!user) return null;
  return (
    <UserStorageProvider key={user.id} userId={user.id}>
      <DeletionProvider>
        <Stack screenOptions={stackOptions} />
      </DeletionProvider>
    </UserStorageProvider>
  );
}
