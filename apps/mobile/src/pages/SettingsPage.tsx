import { useClassTables } from "@/entities/class-table/model/classTables";
import { useLiveSession } from "@/entities/session/model/useSession";
import { DeleteAccountRow } from "@/features/delete-account/ui/DeleteAccountRow";
import { DefaultsCard } from "@/features/edit-defaults/ui/DefaultsCard";
import { SignOutRow } from "@/features/sign-out/ui/SignOutRow";
import { useSync } from "@/features/sync/model/useSync";
import { SyncStatusCard } from "@/features/sync/ui/SyncStatusCard";
import { useDevice } from "@/shared/device";
import { Card, CardRows, ValueRow } from "@/shared/ui";
import { ScreenFrame } from "@/widgets/screen-frame";

export function SettingsPage() {
  const { system } = useDevice();
  const { user } = useLiveSession();
  const sync = useSync();
  const classTable = useClassTables().data?.newest;

  return (
    <ScreenFrame title="Settings" inTab>
      <DefaultsCard />
      <SyncStatusCard />
      <Card title="Account">
        <CardRows>
          <ValueRow label="Signed in as" value={user.email} />
          <SignOutRow sync={sync} />
          <DeleteAccountRow />
        </CardRows>
      </Card>
      <Card title="About">
        <CardRows>
          <ValueRow label="App version" value={system.appVersion} />
          {classTable && <ValueRow label="Class table" value={classTable.version} />}
        </CardRows>
      </Card>
    </ScreenFrame>
  );
}
