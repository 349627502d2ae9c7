import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { utils } from "xlsx";
import { DOCK_SCENES } from "../../dev/preview/scene/dockScenes.ts";
import { sheetIn } from "../support/exportedFiles.ts";
import { FIRST_BUNDLE_MS, startPreview } from "./startPreview.ts";
import { field, markPallet, openTab, signInByEmail, tap } from "./steps.ts";

let preview;

beforeAll(async () => {
  preview = await startPreview();
  await preview.openPhone();
  await preview.closePhones();
}, FIRST_BUNDLE_MS);
afterEach(() => preview.closePhones());
afterAll(() => preview.close());

async function scanPalletAs(email) {
  const page = await preview.openPhone();
  await signInByEmail(page, preview.server, email);
  await markPallet(page);
  await tap(page, "Capture");
  await field(page, "Weight per piece").fill("900");
  await field(page, "Reference / PRO").fill("0012345678");
  return page;
}

async function apiAs(email) {
  const { accessToken } = await preview.server.signIn(email);
  return (path) =>
    fetch(preview.server.url + path, { headers: { authorization: `Bearer ${accessToken}` } });
}

/** How much of an element is not clipped by the views around it, from 0 to 1. */
const shareInView = (locator) =>
  locator.evaluate(
    (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio)).observe(element),
      ),
  );

test("a pallet goes from the camera to the server and into a spreadsheet", async () => {
  const page = await scanPalletAs("dock@example.com");

  const { rightIn, leftIn, heightIn } = DOCK_SCENES.pallet.box;
  const [length, width, height] = await Promise.all(
    ["Length", "Width", "Height"].map(async (label) =>
      Number(await field(page, label).inputValue()),
    ),
  );
  const errorsIn = [length - rightIn, width - leftIn, height - heightIn].map(Math.abs);
  expect(Math.max(...errorsIn)).toBeLessThanOrEqual(2);
  await field(page, "Density-based class: 70").waitFor();

  await tap(page, "Save");
  const get = await apiAs("dock@example.com");
  const pull = async () => (await (await get("/sync/pull")).json()).records;
  await expect
    .poll(pull)
    .toMatchObject([{ lengthIn: length, widthIn: width, heightIn: height, freightClass: "70" }]);

  const [record] = await pull();
  const snapshot = async () => Buffer.from(await (await get(`/media/${record.id}`)).arrayBuffer());
  await expect.poll(async () => hash("sha256", await snapshot())).toBe(record.snapshotRef);
  expect((await snapshot()).length).toBeLessThanOrEqual(300_000);

  await openTab(page, "History");
  await tap(page, "Export");
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Export XLSX")]);
  const sheet = sheetIn(readFileSync(await download.path()));
  expect(utils.sheet_to_json(sheet)).toMatchObject([
    { Reference: "0012345678", "Height (in)": height, "Total weight (lb)": 900, Class: 70 },
  ]);
});

test("a warning under the picture shows whole, and neither moves it nor hides the chips", async () => {
  const page = await preview.openPhone();
  await page.setViewportSize({ width: 360, height: 640 });
  await signInByEmail(page, preview.server, "small-phone@example.com");
  await markPallet(page);
  const picture = await page.getByTestId("still").boundingBox();

  for (const name of [/^Scale/, "Phone height", "Done"]) await tap(page, name);

  expect(await shareInView(page.getByText(/only a guess so far/))).toBe(1);
  expect(await shareInView(page.getByRole("button", { name: "Not a box" }))).toBe(1);
  expect(await page.getByTestId("still").boundingBox()).toEqual(picture);
});

test("a second phone gets the record and its snapshot on signing in", async () => {
  const phoneA = await scanPalletAs("two-phones@example.com");
  await Promise.all([phoneA.waitForResponse(/\/media\//), tap(phoneA, "Save")]);

  const phoneB = await preview.openPhone();
  await signInByEmail(phoneB, preview.server, "two-phones@example.com");
  await tap(phoneB, /^0012345678, class 70/);

  const snapshot = phoneB.getByRole("img", { name: "Snapshot" }).first().locator("img");
  await expect.poll(() => snapshot.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test.each(["Google", "Apple"])(
  "signing in with %s opens that person's account",
  async (provider) => {
    const page = await preview.openPhone();

    const [providerPage] = await Promise.all([
      page.waitForEvent("popup"),
      tap(page, `Continue with ${provider}`),
    ]);
    await providerPage.getByLabel("Email").fill("social@example.com");
    await providerPage.getByRole("button", { name: "Continue" }).click({ noWaitAfter: true });
    await openTab(page, "Settings");

    await expect.poll(() => page.getByText("social@example.com").isVisible()).toBe(true);
  },
);
