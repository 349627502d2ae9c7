import { waitFor } from "@testing-library/react-native";
import { bytesOf } from "../support/exportedFiles.ts";

/** Waits for the share sheet to open, and gives the bytes of the file in it. */
export async function sharedFile({ sharing }) {
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  return bytesOf(sharing.shareFile.mock.lastCall[0]);
}
