import { useMutation } from "@tanstack/react-query";
import { Fragment, useState } from "react";
import type { ExportedFile } from "@/entities/exported-file/model/makeFiles";
import { useDevice } from "@/shared/device";
import { counted } from "@/shared/lib/counts";
import { ActionCard, Banner, useAnnouncement } from "@/shared/ui";
import { SharingFailure } from "./SharingFailure";

/** The files of one large export, to be shared one at a time. */
export function FileParts({ files }: { files: ExportedFile[] }) {
  const { sharing } = useDevice();
  // The share sheet does not tell whether a file was sent, only that it was opened.
  const [opened, setOpened] = useState<ExportedFile[]>([]);
  const share = useMutation({
    mutationFn: (file: ExportedFile) => sharing.shareFile(file),
    onSuccess: (_, file) => setOpened((earlier) => [...earlier, file]),
  });
  const title = `${counted(files.length, "file")} are ready`;
  useAnnouncement(title);
  return (
    <>
      <Banner
        tone="success"
        title={title}
        message="This is too much for one file. Share each part in turn."
      />
      {files.map((file, index) => (
        <Fragment key={file.name}>
          {/* At the part that was pressed, since the top of a long list is out of sight. */}
          {share.isError && share.variables === file && <SharingFailure stage="notShared" />}
          <ActionCard
            icon={opened.includes(file) ? "checkmark-circle-outline" : "share-outline"}
            title={`Part ${index + 1} of ${files.length}${opened.includes(file) ? " · opened" : ""}`}
            detail={file.contents}
            disabled={share.isPending}
            onPress={() => share.mutate(file)}
          />
        </Fragment>
      ))}
    </>
  );
}
