import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { measurementOf } from "../../dev/sampleMeasurements.ts";
import { PALLET, restart, startManualEntry, untilHome } from "../phone/form.ts";
import { fill, press, startSignedIn } from "../phone/runApp.tsx";

async function startEditing() {
  const record = measurementOf({ reference: "DOOR 4", createdAt: "2026-03-01T08:00:00.000Z" });
  const app = await startSignedIn({ measurements: [record] });
  await press(/^DOOR 4/);
  await press("Edit");
  return { ...app, record };
}

test("an untouched form leaves without a question", async () => {
  const { phone } = await startManualEntry();

  await press("Back");

  await untilHome();
  expect(phone.dialogs.confirm).not.toHaveBeenCalled();
});

test.each(["Back", "Discard"])("%s asks first, and Keep editing keeps the form", async (button) => {
  const { phone } = await startManualEntry({ Height: "52" });
  phone.dialogs.confirm.mockResolvedValue(false);

  await press(button);

  await waitFor(() => expect(phone.dialogs.confirm).toHaveBeenCalledTimes(1));
  expect(screen.getByLabelText("Height")).toHaveDisplayValue("52");
});

test("a killed app reopens the form as it was typed", async () => {
  const { phone } = await startManualEntry({ Height: "48 1/2" });

  await restart(phone);

  expect(await screen.findByLabelText("Height")).toHaveDisplayValue("48 1/2");
});

test("Home lies below a reopened form", async () => {
  const { phone } = await startManualEntry({ Height: "52" });
  await restart(phone);

  await press("Back");

  expect(await untilHome()).toBeVisible();
});

test.each(["Save", "Discard"])("a draft does not come back after %s", async (button) => {
  const { phone } = await startManualEntry(PALLET);
  await press(button);
  await untilHome();
  phone.dialogs.confirm.mockResolvedValue(false);

  await restart(phone);
  await press("Manual entry");

  expect(await screen.findByLabelText("Height")).toHaveDisplayValue("");
});

test("another user of the phone does not get the draft", async () => {
  const { phone } = await startManualEntry(PALLET);
  phone.dialogs.confirm.mockResolvedValue(false);
  await screen.unmountAsync();

  await startSignedIn({ phone });
  await press("Manual entry");

  expect(await screen.findByLabelText("Height")).toHaveDisplayValue("");
});

test("a draft that a link has covered is not replaced without a question", async () => {
  const { phone, record } = await startEditing();
  await fill({ Height: "52" });
  phone.dialogs.confirm.mockResolvedValue(false);

  await act(async () => router.push(`/measurement/${record.id}`));
  await press("Edit");

  expect(await screen.findByLabelText("Height")).toHaveDisplayValue("52");
});

test.each([
  ["Save", "1 pending"],
  ["Save & next", "Enter the sizes and weight"],
])("a double tap on %s makes one record", async (name, nextScreen) => {
  const { stored } = await startManualEntry(PALLET);
  const button = screen.getByRole("button", { name });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText(nextScreen);
  expect(await stored()).toHaveLength(1);
});

async function failToSave() {
  const { stored, withStorage } = await startManualEntry(PALLET);
  const run = (sql) => withStorage(({ db }) => db.write([], (tx) => tx.run(sql)));
  await run(
    "CREATE TRIGGER diskFull BEFORE INSERT ON measurements BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  await press("Save");
  await screen.findByText("Not saved");
  return { stored, freeStorage: () => run("DROP TRIGGER diskFull") };
}

test("a failed save still says so once the keyboard has closed", async () => {
  await failToSave();

  fireEvent(screen.getByLabelText("Height"), "blur");

  expect(screen.getByText("Not saved")).toBeVisible();
});

test("after a failed save the same form can be saved again", async () => {
  const { stored, freeStorage } = await failToSave();

  await freeStorage();
  await press("Save");

  await untilHome();
  expect(await stored()).toMatchObject([{ weightLbPerPiece: 500 }]);
});

test("an edit changes its own record, and keeps the time of measuring", async () => {
  const { stored, record } = await startEditing();

  await fill({ Height: "57" });
  await press("Save");

  await screen.findByRole("button", { name: "Edit" });
  const { id, createdAt } = record;
  expect(await stored()).toMatchObject([{ id, createdAt, heightIn: 57, freightClass: "125" }]);
});

test("an edit reopened after a kill still returns to its record's Detail", async () => {
  const { phone } = await startEditing();
  await fill({ Notes: "Wrap torn" });
  await restart(phone);

  await press("Save");

  await screen.findByRole("button", { name: "Edit" });
  expect(screen.getByText("Wrap torn")).toBeVisible();
});
