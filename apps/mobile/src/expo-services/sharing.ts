import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "@/shared/device";
import { takeBytes } from "./files";

export const sharing: Sharing = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  shareText: async (message) => void (await Share.share({ message })),
  // Android would otherwise enlarge a page's text by the phone's own text size.
  renderPdf: async (html) => takeBytes((await printToFileAsync({ html, textZoom: 100 })).uri),
};
