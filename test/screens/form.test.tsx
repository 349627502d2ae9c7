import { fireEvent, screen } from "@testing-library/react-native";
import { PALLET, startManualEntry, untilHome } from "../phone/form.ts";
import { fill, press } from "../phone/runApp.tsx";

const field = (label) => screen.getByLabelText(label);

test("a footprint and a height give the cube, and the bar asks for the weight", async () => {
  await startManualEntry({ Height: "48" });

  await press("48 × 40");

  expect(screen.getByText("53.33 cu ft")).toBeVisible();
  expect(screen.getByText("Enter the weight")).toBeVisible();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("a half-typed fraction is an error only once its field is left", async () => {
  await startManualEntry();
  fireEvent(field("Height"), "focus");

  await fill({ Height: "48 1/" });
  expect(screen.queryByRole("alert")).toBeNull();

  fireEvent(field("Height"), "blur");
  expect(screen.getByRole("alert")).toHaveTextContent("Write a fraction like 48 1/2.");
});

test("a figure is selected when its field takes the focus, and never again while it is typed", async () => {
  await startManualEntry(PALLET);
  expect(field("Weight per piece")).toHaveProp("selectTextOnFocus", true);

  fireEvent(field("Weight per piece"), "focus");

  expect(field("Weight per piece")).toHaveProp("selectTextOnFocus", false);
});

test("a pallet on a class break keeps its class through ten switches of units", async () => {
  await startManualEntry({ Length: "48x40x24", "Weight per piece": "400" });
  const units = ["cm", "kg", "in", "lb"].map((name) => screen.getByRole("radio", { name }));

  for (let round = 0; round < 10; round++) units.forEach((unit) => fireEvent.press(unit));

  expect(screen.getByText("15.00 pcf")).toBeVisible();
  expect(screen.getByLabelText("Density-based class: 70")).toBeVisible();
});

test("a pallet one inch from a dearer class is told to check its height", async () => {
  await startManualEntry({ ...PALLET, "Weight per piece": "430" });

  expect(screen.getByText("This could be class 125")).toBeVisible();
  expect(screen.getByText(/read the height 1 in taller/)).toBeVisible();
});

test("an ordinary pallet gets packing advice and no other note", async () => {
  await startManualEntry(PALLET);

  expect(screen.getByText("3 in lower, or 34 lb more: class 92.5")).toBeVisible();
  expect(screen.queryByText(/could be|Over-length|Dimensional weight/i)).toBeNull();
});

test("a carton also shows its dimensional and billable weight", async () => {
  await startManualEntry({ Length: "11.1x8.5x6.2", "Weight per piece": "7.2" });

  await press("Carton", "radio");

  expect(await screen.findByLabelText("Dimensional weight: 6 lb")).toBeVisible();
  expect(screen.getByLabelText("Billable weight: 8 lb")).toBeVisible();
});

test("the sizes' heading names the handling unit that will be saved", async () => {
  await startManualEntry();

  await press("Crate", "radio");

  expect(screen.getByRole("heading", { name: "Size of one crate" })).toBeVisible();
});

test("freight of 8 ft gets the over-length note", async () => {
  await startManualEntry({ ...PALLET, Length: "8 ft" });

  expect(screen.getByText("Over-length")).toBeVisible();
});

async function showBarcode(text) {
  await press("Read barcode");
  fireEvent(await screen.findByTestId("viewfinder"), "barcode", text);
}

test("a barcode fills in the reference", async () => {
  await startManualEntry();

  await showBarcode("0012345678");

  expect(field("Reference / PRO")).toHaveDisplayValue("0012345678");
});

test.each([
  ["is too long", "7".repeat(41)],
  ["holds odd characters", "123\u001D456"],
])("a barcode that %s is explained, and leaves the form as it was", async (cause, barcode) => {
  const typed = { ...PALLET, "Reference / PRO": "DOOR 4" };
  await startManualEntry(typed);

  await showBarcode(barcode);
  expect(screen.getByText(new RegExp(`This barcode ${cause}`))).toBeVisible();

  await press("Close");
  for (const [label, text] of Object.entries(typed)) expect(field(label)).toHaveDisplayValue(text);
});

async function addPhoto() {
  await press("Add a photo");
  await press("Take photo");
  await screen.findByLabelText("Snapshot");
}

test("a manual entry is saved with its photo", async () => {
  const { stored } = await startManualEntry(PALLET);

  await addPhoto();
  await press("Save");

  expect(await screen.findByTestId("snapshot-thumbnail")).toBeVisible();
  expect(await stored()).toMatchObject([{ captureMethod: "manual" }]);
});

test("a removed photo is not saved", async () => {
  const { stored } = await startManualEntry(PALLET);
  await addPhoto();

  await press("Remove photo");
  await screen.findByText("Add a photo");
  await press("Save");

  await untilHome();
  expect(await stored()).toMatchObject([{ snapshotRef: null }]);
});

test("a load that no packing can move to another class says so", async () => {
  await startManualEntry({ Length: "1", Width: "1", Height: "1", "Weight per piece": "50000" });

  expect(screen.getByText("No other class is within reach.")).toBeVisible();
});

test("a reference too long for its field shows whole below it", async () => {
  const reference = "0123456789".repeat(4);

  await startManualEntry({ "Reference / PRO": reference });

  expect(screen.getByText(reference, { includeHiddenElements: true })).toBeOnTheScreen();
});

test("Save & next confirms the save, and keeps only the reference and the units", async () => {
  await startManualEntry({ ...PALLET, "Reference / PRO": "123", Pieces: "2", Notes: "Torn" });
  for (const choice of ["cm", "kg", "Crate"]) await press(choice, "radio");

  await press("Save & next");

  expect(await screen.findByText("Saved as class 100")).toBeVisible();
  expect(screen.getAllByDisplayValue(/./).map(({ props }) => props.value)).toEqual(["123", "1"]);
  expect(screen.getAllByRole("radio", { name: /cm|kg|Crate/, checked: true })).toHaveLength(3);
});

test("the title comes back after the confirmation", async () => {
  await startManualEntry(PALLET);

  await press("Save & next");
  await screen.findByText("Saved as class 100");

  await screen.findByRole("heading", { name: "Manual entry" });
  expect(screen.queryByText("Saved as class 100")).toBeNull();
});

test("five pallets saved under a reference entered once are one shipment", async () => {
  await startManualEntry({ "Reference / PRO": "123-456789" });

  for (const [sizes, weight] of [
    ["48x40x52", "610"],
    ["48x40x36", "900"],
    ["48x48x70", "420"],
    ["50x42x61", "515"],
  ]) {
    await fill({ Length: sizes, "Weight per piece": weight });
    await press("Save & next");
    await screen.findByText("Enter the sizes and weight");
  }
  await fill({ Length: "96x40x30", "Weight per piece": "380" });
  await press("Save");
  await press(/96 × 40 × 30/);
  await press(/^View shipment/);

  expect(await screen.findByLabelText("Pooled density: 8.51 pcf")).toBeVisible();
  expect(screen.getByLabelText("Total cube: 331.91 cu ft")).toBeVisible();
  expect(screen.getByLabelText("Total weight: 2,825 lb")).toBeVisible();
  expect(screen.getByLabelText("Class if pooled: 100")).toBeVisible();
});
