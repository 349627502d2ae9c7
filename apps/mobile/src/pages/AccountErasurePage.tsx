import { AccountErasure } from "@/features/delete-account/ui/AccountErasure";
import { useSync } from "@/features/sync/model/useSync";
import { ScreenFrame } from "@/widgets/screen-frame";

export function AccountErasurePage() {
  return (
    <ScreenFrame>
      <AccountErasure stopSync={useSync().stop} />
    </ScreenFrame>
  );
}
