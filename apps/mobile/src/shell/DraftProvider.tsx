import { useQuery } from "@tanstack/react-query";
import { useState, type PropsWithChildren } from "react";
import { newDraft, type Draft } from "@/entities/draft/model/draft";
import { createDraftStore, storedDraft } from "@/entities/draft/model/draftStore";
import { DraftContext } from "@/entities/draft/model/useDraft";
import { storedDefaults } from "@/entities/user-defaults/model/userDefaults";
import { SavedNoticeTimer } from "@/features/edit-measurement/ui/SavedNoticeTimer";
import { useDraftLifetime } from "@/features/start-measurement/model/useDraftLifetime";
import { useDevice } from "@/shared/device";
import { useDatabase } from "@/shared/storage";
import { ErrorState, LoadingState } from "@/shared/ui";
import { ScreenFrame } from "@/widgets/screen-frame";

/** Holds the user's draft: at first the one that they left unsaved, or else an empty one. */
export function DraftProvider({ children }: PropsWithChildren) {
  const db = useDatabase();
  const { crypto } = useDevice();
  const first = useQuery({
    queryKey: ["firstDraft"],
    queryFn: async () =>
      (await storedDraft.read(db)) ?? newDraft(crypto.randomUuid(), await storedDefaults.read(db)),
  });
  if (first.data) return <Drafts first={first.data}>{children}</Drafts>;
  return (
    <ScreenFrame>
      {first.isError ? <ErrorState onRetry={first.refetch} /> : <LoadingState />}
    </ScreenFrame>
  );
}

function Drafts({ first, children }: PropsWithChildren<{ first: Draft }>) {
  const db = useDatabase();
  const [drafts] = useState(() => createDraftStore(db, first));
  useDraftLifetime(drafts);
  return (
    <DraftContext value={drafts}>
      {children}
      <SavedNoticeTimer />
    </DraftContext>
  );
}
