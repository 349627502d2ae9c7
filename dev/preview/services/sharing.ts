import type { Sharing } from "@/shared/device";

/** A download plays the share sheet. */
export const sharing: Sharing = {
  shareFile: async ({ uri, name }) => download(uri, name),
  shareText: async (text) => download(URL.createObjectURL(new Blob([text])), "shared.txt"),
  async renderPdf(html) {
    const answer = await fetch("/print", { method: "POST", body: html });
    if (!answer.ok) throw new Error(await answer.text());
    return new Uint8Array(await answer.arrayBuffer());
  },
};

function download(href: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}
