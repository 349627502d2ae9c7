import { DOCK_SCENES } from "../../dev/preview/scene/dockScenes.ts";

// Screens under the top one stay in the page, hidden.
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const tap = (page, name) => page.getByRole("button", { name, exact: true }).tap();

export const openTab = (page, name) => page.getByRole("tab", { name }).tap();

export async function signInByEmail(page, server, email) {
  await server.forgetSignInLimits();
  await field(page, "Email").fill(email);
  await tap(page, "Send code");
  await field(page, "Code").waitFor();
  await field(page, "Code").fill(await server.lastCode(email));
  await page.getByRole("button", { name: "New measurement" }).waitFor();
}

/** From Home: holds the picture of the drawn pallet and taps each of its corners. */
export async function markPallet(page) {
  const { image, marks } = DOCK_SCENES.pallet.view;
  await tap(page, "New measurement");
  await page
    .getByText(/Tap the floor/)
    .first()
    .waitFor();
  await tap(page, "Tap the floor");

  const still = page.getByTestId("still");
  for (const name of [
    "floorLeft",
    "floorNear",
    "floorRight",
    "topNear",
    "topLeft",
    "topRight",
    "topFar",
  ]) {
    const ptPerPx = (await still.boundingBox()).width / image.widthPx;
    await still.tap({ position: { x: marks[name][0] * ptPerPx, y: marks[name][1] * ptPerPx } });
  }
}
