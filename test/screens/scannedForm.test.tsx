import { lookAtBox } from "@cubeslip/scan-geometry/testing";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { storedDraft } from "@/entities/draft/model/draftStore";
import { restart, untilHome } from "../phone/form.ts";
import { fill, press, startSignedIn } from "../phone/runApp.tsx";
import { scannedDraft } from "../support/drafts.ts";
import { openScan, PALLET_BOX, scanPallet } from "./scanSteps.tsx";

const LOW_CONFIDENCE = "Low confidence – verify or re-scan";

async function scanAndType(textByLabel) {
  const app = await openScan();
  await scanPallet(app.phone);
  await fill(textByLabel);
  return app;
}

async function openDoubtfulScan() {
  const app = await startSignedIn();
  await app.withStorage(({ db }) => storedDraft.save(db, scannedDraft()));
  await restart(app.phone);
  await screen.findByText(LOW_CONFIDENCE);
  return app;
}

test("after a scan the weight has the focus, and is all that is missing", async () => {
  await scanAndType({});

  expect(screen.getByLabelText("Weight per piece")).toHaveProp("autoFocus", true);
  expect(screen.getByText("Enter the weight")).toBeVisible();
});

test("a size typed over no longer shows a margin", async () => {
  await openDoubtfulScan();

  await fill({ Height: "50" });

  const margins = screen.getAllByText(/^±/).map(({ props }) => props.children);
  expect(margins).toEqual(["± 1 in", "± 1.5 in"]);
});

test("the bar above the keyboard repeats that the confidence is low", async () => {
  await openDoubtfulScan();

  expect(screen.getByText("Low confidence")).toBeVisible();
});

test("the low-confidence warning goes once every size is typed in", async () => {
  await openDoubtfulScan();

  await fill({ Length: "48x40x50" });

  expect(screen.queryByText(LOW_CONFIDENCE)).toBeNull();
});

test("a re-scan replaces the doubtful scan and keeps what was typed", async () => {
  const { phone } = await openDoubtfulScan();
  await fill({ "Reference / PRO": "DOOR 4" });

  await press("Re-scan");
  await scanPallet(phone);

  expect(screen.queryByText(LOW_CONFIDENCE)).toBeNull();
  expect(screen.getByLabelText("Reference / PRO")).toHaveDisplayValue("DOOR 4");
  expect(screen.getByLabelText("Weight per piece")).toHaveDisplayValue("500");
});

test("a saved record can be scanned again, and its Detail shows the new size", async () => {
  const { phone } = await scanAndType({ "Reference / PRO": "DOOR 4", "Weight per piece": "500" });
  await press("Save");
  await press(/^DOOR 4/);
  await press("Edit");

  await press("Scan again");
  await scanPallet(phone, lookAtBox({ ...PALLET_BOX, heightIn: 36 }));
  await press("Save");

  expect(await screen.findByText(/× 36 in · Pallet/)).toBeVisible();
});

test("Save & next goes back to the camera, and the next scan keeps the reference", async () => {
  const { phone, stored } = await scanAndType({
    "Reference / PRO": "7",
    "Weight per piece": "500",
  });

  await press("Save & next");
  await scanPallet(phone);
  await fill({ "Weight per piece": "600" });
  await press("Save");

  await untilHome();
  expect(await stored()).toMatchObject([
    { reference: "7", weightLbPerPiece: 500 },
    { reference: "7", weightLbPerPiece: 600 },
  ]);
});

test("backing out of the camera after Save & next leaves no draft behind", async () => {
  await scanAndType({ "Reference / PRO": "7", "Weight per piece": "500" });
  await press("Save & next");
  await screen.findByRole("button", { name: "Tap the floor" });

  await press("Back");
  await untilHome();
  await act(async () => router.push("/result"));

  expect(await screen.findByLabelText("Reference / PRO")).toHaveDisplayValue("");
});
