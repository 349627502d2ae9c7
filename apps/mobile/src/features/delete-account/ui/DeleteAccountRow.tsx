import { failureOf } from "@/shared/api";
import { ActionRow, Banner } from "@/shared/ui";
import { useDeleteAccount } from "../model/useDeleteAccount";

export function DeleteAccountRow() {
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  return (
    <ActionRow
      label="Delete account"
      icon="trash-outline"
      destructive
      busy={isPending}
      onPress={deleteAccount}
      notice={
        error && (
          <Banner
            tone="danger"
            title="The deletion did not finish"
            message={`${failureOf(error).message} Nothing was removed from this phone.`}
            action={{ label: "Retry", onPress: deleteAccount }}
          />
        )
      }
    />
  );
}
