import { fireEventAsync, screen } from "@testing-library/react-native";
import { measurementOf, sampleMeasurements } from "../../dev/sampleMeasurements.ts";
import { findCard, measuredDaysAgo, setClock, untilListed } from "../phone/lists.ts";
import { fill, openTab, press, startSignedIn } from "../phone/runApp.tsx";
import { setTextSize } from "../phone/textSize.ts";

beforeEach(() => setClock(new Date(2026, 5, 10, 12)));

const threeLoads = () => [
  measuredDaysAgo(0, "123-456789"),
  measuredDaysAgo(1, "Heavy", { weightLbPerPiece: 900 }),
  measuredDaysAgo(7, "Old"),
];

async function openHistory(measurements = threeLoads()) {
  const app = await startSignedIn({ measurements });
  await openTab("History");
  await screen.findAllByLabelText(/, class \d/);
  return app;
}

async function choose(chip, option) {
  await press(chip);
  await press(option);
  await press("Done");
}

async function swipeAway(reference) {
  await fireEventAsync(await findCard(reference), "swipeableOpenStartDrag");
  await press("Delete");
}

/** From now on SQLite refuses to delete or restore a measurement. */
const breakEdits = ({ db }) =>
  db.write([], (tx) =>
    tx.run(`CREATE TRIGGER broken BEFORE UPDATE OF deleted ON measurements
            BEGIN SELECT raise(ABORT, 'disk full'); END`),
  );

test("a barcode searches for its reference", async () => {
  await openHistory();

  await press("Read barcode");
  await fireEventAsync(await screen.findByTestId("viewfinder"), "barcode", "123456789");

  await untilListed(["123-456789"]);
});

test("the date and class filters combine", async () => {
  await openHistory();

  await choose("All dates", "Last 7 days");
  await choose("All classes", "Class 100");

  await untilListed(["123-456789"]);
});

test("a custom range takes its days from the phone's calendar", async () => {
  await openHistory();

  await press("All dates");
  await press("Custom");
  await press("From Jun 10, 2026");
  await fireEventAsync(screen.getByTestId("date-picker"), "pick", new Date(2026, 5, 9));
  await press("Done");

  await untilListed(["123-456789", "Heavy"]);
});

test("with large text, the presets make way for the calendar", async () => {
  setTextSize(2);
  await openHistory();
  await press("All dates");
  await press("Custom");

  await press("From Jun 10, 2026");

  expect(screen.queryByText("Last month")).toBeNull();
});

test("a search with no match offers a way back to the whole list", async () => {
  await openHistory();
  await choose("All classes", "Class 70");
  await fill({ Search: "Old" });

  await press("Clear search and filters");

  await untilListed(["123-456789", "Heavy", "Old"]);
});

test("Export opens on History's filters and the search just typed, % signs included", async () => {
  await openHistory([
    measuredDaysAgo(0, "5%25"),
    measuredDaysAgo(1, "5%"),
    measuredDaysAgo(2, "5%25 heavy", { weightLbPerPiece: 900 }),
  ]);
  await choose("All classes", "Class 100");
  await fill({ Search: "5%25" });

  await press("Export");

  expect(await screen.findByText("1 row")).toBeVisible();
});

test("reaching the end of the first 50 loads the rest", async () => {
  // Under Jest rows have no height, so the end comes into view with no scrolling.
  await openHistory(sampleMeasurements(60));

  expect(await screen.findByText("60 measurements")).toBeOnTheScreen();
});

test("only a scan under 0.6 is marked as of low confidence", async () => {
  await openHistory([
    measurementOf({ reference: "Unsure", captureMethod: "ar", scanConfidence: 0.59 }),
    measurementOf({ reference: "Sure", captureMethod: "ar", scanConfidence: 0.6 }),
  ]);
  await untilListed(["Unsure", "Sure"]);

  expect(screen.getByLabelText(/Low confidence/)).toHaveTextContent(/Unsure.*Low confidence/);
});

test("one Undo brings back two rows that were swiped away", async () => {
  await openHistory();
  await swipeAway("Heavy");
  await untilListed(["123-456789", "Old"]);
  await swipeAway("Old");
  await untilListed(["123-456789"]);

  await press("Undo");

  await untilListed(["123-456789", "Heavy", "Old"]);
});

test("a row that Undo brings back can be tapped again", async () => {
  await openHistory();
  await swipeAway("Heavy");
  await untilListed(["123-456789", "Old"]);

  await press("Undo");

  expect(await findCard("Heavy")).toBeEnabled();
});

test("a screen reader deletes without a swipe", async () => {
  await openHistory();

  await fireEventAsync(await findCard("Heavy"), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });

  await untilListed(["123-456789", "Old"]);
});

test("a delete that fails says so", async () => {
  const { withStorage } = await openHistory();
  await withStorage(breakEdits);

  await swipeAway("Heavy");

  expect(await screen.findByText(/Could not delete/)).toBeVisible();
});

test("an Undo that fails says so", async () => {
  const { withStorage } = await openHistory();
  await swipeAway("Heavy");
  await screen.findByText("1 measurement deleted");
  await withStorage(breakEdits);

  await press("Undo");

  expect(await screen.findByText("Could not restore 1 measurement")).toBeVisible();
});
