import { useEffect, useState, type PropsWithChildren } from "react";
import { useDatabase } from "@/shared/storage";
import { BarTextLimit } from "@/shared/ui";
import { createDeletionStore } from "../model/deletionStore";
import { DeletionContext } from "../model/useDeleteMeasurement";
import { DeletionNotices } from "./DeletionNotices";

/** Sits above every screen, so that Undo outlives the screen that deleted. */
export function DeletionProvider({ children }: PropsWithChildren) {
  const db = useDatabase();
  const [deletions] = useState(() => createDeletionStore(db));
  useEffect(() => () => deletions.getState().stopCountdown(), [deletions]);
  return (
    <DeletionContext value={deletions}>
      {children}
      <BarTextLimit>
        <DeletionNotices />
      </BarTextLimit>
    </DeletionContext>
  );
}
