import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { measurementOf } from "../../dev/sampleMeasurements.ts";
import { startFakeServer } from "../fake-server/fakeServer.ts";
import { fill, press, startSignedIn } from "../phone/runApp.tsx";
import { sharedFile } from "../phone/sharedFile.ts";
import { testPhone } from "../phone/testPhone.tsx";
import { setTextSize } from "../phone/textSize.ts";
import { shownRows } from "../support/exportedFiles.ts";
import { fivePallets } from "../support/fivePallets.ts";
import { SCANNED } from "../support/scannedFields.ts";

const EMAIL = "dock@example.com";
const pallet = (fields) => measurementOf({ reference: "123-456789", ...fields });

/** Opens the newest of the measurements from Home. */
async function openDetail(measurements, options) {
  const app = await startSignedIn({ measurements, ...options });
  const [newest] = await screen.findAllByRole("button", { name: /^123-456789/ });
  await fireEventAsync.press(newest);
  await screen.findByText("Calculation");
  return app;
}

async function openShipment(measurements = fivePallets()) {
  const app = await openDetail(measurements);
  await press(/^View shipment/);
  return app;
}

async function openSlipParts() {
  const app = await openShipment(Array.from({ length: 27 }, () => pallet()));
  await press("Share");
  await press(/^Measurement slips/);
  return app;
}

describe("Measurement Detail", () => {
  test("a scan shows its margins, its confidence, the working and the standard", async () => {
    await openDetail([pallet(SCANNED)]);

    for (const line of [
      "Height: 48 in ± 1.3 in",
      "Confidence: 58%",
      "Volume: 92,160 cu in",
      "Standard version: 2025-07-19",
    ]) {
      expect(screen.getByLabelText(line)).toBeOnTheScreen();
    }
  });

  test("a pallet shows the class that it would get as non-stackable", async () => {
    await openDetail([pallet()]);

    expect(screen.getByText("If rated 96 in high: class 175")).toBeOnTheScreen();
  });

  test("doubt about the class comes straight after the class, ahead of the details", async () => {
    await openDetail([pallet({ weightLbPerPiece: 430 })]);

    const [first] = screen.getAllByText(/^This could be class 125$|^Details$/);

    expect(first).toHaveTextContent("This could be class 125");
  });

  test("the class stops growing at double size, while plain text follows the phone", async () => {
    await openDetail([pallet({ weightLbPerPiece: 560, notes: "Do not stack" })]);

    const scaleLimitOf = (text) => screen.getByText(text).props.maxFontSizeMultiplier;

    expect(["92.5", "Do not stack"].map(scaleLimitOf)).toEqual([2, undefined]);
  });

  test("a number too long for a line at double size stops growing sooner", async () => {
    await openDetail([pallet({ lengthIn: 600, widthIn: 600, heightIn: 600, pieces: 999 })]);

    const [tile] = screen.getAllByText("124,875,000.00 cu ft");

    expect(tile.props.maxFontSizeMultiplier).toBeLessThan(2);
  });

  test.each([1, 2])("a share that fails says so, with text at %d times its size", async (size) => {
    setTextSize(size);
    const { phone } = await openDetail([pallet()]);
    phone.sharing.shareFile.mockRejectedValueOnce(new Error("Another share is open"));

    await press("Share");
    await press(/^Spreadsheet/);

    expect(await screen.findByText("The share sheet did not open")).toBeOnTheScreen();
  });

  test("an edit shows on coming back", async () => {
    await openDetail([pallet()]);

    await press("Edit");
    await fill({ Height: "57" });
    await press("Save");

    expect(await screen.findByLabelText("Class: Class 125")).toBeOnTheScreen();
  });

  test("Delete goes back to the list, where it can be undone", async () => {
    await openDetail([pallet()]);

    await press("Delete");
    await screen.findByText("No measurements yet");
    await press("Undo");

    expect(await screen.findByRole("button", { name: /^123-456789/ })).toBeOnTheScreen();
  });

  test("an undone deletion does not read as an edit", async () => {
    await openDetail([pallet()]);

    await press("Delete");
    await screen.findByText("No measurements yet");
    await press("Undo");
    await press(/^123-456789/);

    expect(await screen.findByLabelText("Last edited: Never")).toBeOnTheScreen();
  });

  test("Share makes a spreadsheet of that one row", async () => {
    const { phone } = await openDetail(fivePallets());

    await press("Share");
    await press(/^Spreadsheet/);

    expect(shownRows(await sharedFile(phone))).toMatchObject([{ "Total weight (lb)": "380" }]);
  });

  test("the Share panel stays open after a share, ready for the slip", async () => {
    const { phone } = await openDetail([pallet()]);
    await press("Share");
    await press(/^Spreadsheet/);
    await sharedFile(phone);

    await press(/^Measurement slip/);

    await waitFor(() => expect(phone.sharing.shareFile).toHaveBeenCalledTimes(2));
  });
});

describe("Measurement Detail during a sync", () => {
  let server;
  beforeEach(async () => (server = await startFakeServer()));
  afterEach(async () => {
    await screen.unmountAsync();
    await server.close();
  });

  async function openThenConnect(measurement, meanwhile = () => {}) {
    const phone = testPhone({ serverUrl: server.url });
    phone.network.setConnected(false);
    await openDetail([measurement], { phone, session: server.signIn(EMAIL) });
    meanwhile();
    await act(async () => phone.network.setConnected(true));
  }

  test("a refused record shows the server's reason", async () => {
    await openThenConnect(pallet({ heightIn: 700 }));

    expect(await screen.findByText("The height must be from 1 to 600 in.")).toBeOnTheScreen();
  });

  test("a record that another device deleted says so", async () => {
    const measurement = pallet({ createdAt: "2026-06-10T09:00:00.000Z" });
    const tombstone = { ...measurement, deleted: true, updatedAt: new Date().toISOString() };

    await openThenConnect(measurement, () => server.accountOf(EMAIL).push([tombstone]));

    expect(await screen.findByText("This measurement is no longer here")).toBeOnTheScreen();
  });
});

describe("a shipment", () => {
  test("lists each unit with its own class", async () => {
    await openShipment();

    const classes = await screen.findAllByText(/^Class \d/);

    expect(classes.map(({ props }) => props.children)).toEqual(
      [92.5, 65, 175, 125, 175].map((freightClass) => `Class ${freightClass}`),
    );
  });

  test("warns of a surcharge that only its units together attract", async () => {
    const light = { pieces: 8, weightLbPerPiece: 200 };

    await openShipment([pallet(light), pallet(light)]);

    expect(await screen.findByText("Cubic capacity")).toBeOnTheScreen();
  });

  test("warns that units may be missing before the first restore", async () => {
    await openShipment();

    expect(await screen.findByText("Restore not finished")).toBeOnTheScreen();
  });

  test("pools its density anew when a unit is deleted", async () => {
    await openShipment();
    await screen.findByLabelText("Pooled density: 8.51 pcf");

    await press(/^Line 5/);
    await press("Delete");

    expect(await screen.findByLabelText("Pooled density: 9.22 pcf")).toBeOnTheScreen();
  });

  test("shares as a spreadsheet in the order measured", async () => {
    const { phone } = await openShipment();

    await press("Share");
    await press(/^Spreadsheet/);

    const classes = shownRows(await sharedFile(phone)).map((row) => row.Class);
    expect(classes).toEqual(["92.5", "65", "175", "125", "175"]);
  });

  test("shares as text for a bill of lading", async () => {
    const { phone } = await openShipment();

    await press("Share");
    await press(/^Bill of lading/);

    expect(phone.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining("2,825 lb"));
  });

  test("shares a bill of lading that is too long for a message as a file", async () => {
    const { phone } = await openShipment(Array.from({ length: 501 }, () => pallet()));

    await press("Share");
    await press(/^Bill of lading/);

    expect(String(await sharedFile(phone))).toContain("Total: 501 pieces");
  });

  test("offers more slips than fit one file as parts, each shared on its own", async () => {
    const { phone } = await openSlipParts();

    await press(/^Part 2 of 2/);

    await screen.findByText("Part 2 of 2 · opened");
    expect(String(await sharedFile(phone))).toContain("Line 27 of 27");
  });

  test("reports a part that was not shared right above that part", async () => {
    const { phone } = await openSlipParts();
    phone.sharing.shareFile.mockRejectedValueOnce(new Error("Another share is open"));

    await press(/^Part 2 of 2/);

    await screen.findByText("The share sheet did not open");
    const [, second] = screen.getAllByText(/^Part \d|^The share sheet/);
    expect(second).toHaveTextContent("The share sheet did not open");
  });
});
