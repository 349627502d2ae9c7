import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { measuredDaysAgo, setClock, untilListed } from "../phone/lists.ts";
import { openTab, press, startSignedIn } from "../phone/runApp.tsx";
import { testPhone } from "../phone/testPhone.tsx";
import { setTextSize } from "../phone/textSize.ts";

const mockChartsLoaded = jest.fn();
jest.mock("victory-native", () => {
  mockChartsLoaded();
  return jest.requireActual("victory-native");
});

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

beforeEach(() => setClock(new Date(2026, 5, 10, 12)));

function returnToAppAt(date) {
  setClock(date);
  act(() => appStateListeners.forEach((listener) => listener("active")));
}

const startWithLoadsOf = (...daysAgo) =>
  startSignedIn({ measurements: daysAgo.map((days) => measuredDaysAgo(days, `Day ${days}`)) });

describe("Home", () => {
  // This comes first: once a test has opened the Dashboard, the library stays loaded.
  test("opens without loading the chart library", async () => {
    await startSignedIn();
    await screen.findByText("No measurements yet");

    expect(mockChartsLoaded).not.toHaveBeenCalled();
  });

  test("adds up today's measurements alone", async () => {
    await startWithLoadsOf(0, 0, 1);

    expect(await screen.findByLabelText("Today: 2 measurements")).toBeVisible();
    expect(screen.getByLabelText("Total cube: 106.67 cu ft")).toBeVisible();
    expect(screen.getByLabelText("Total weight: 1,000 lb")).toBeVisible();
  });

  test.each([
    [1, "Today"],
    [2, "New measurement"],
  ])("with text at %d times its size starts with %s", async (fontScale, words) => {
    setTextSize(fontScale);
    await startSignedIn();

    const [first] = await screen.findAllByText(/^Today$|^New measurement$/);

    expect(first).toHaveTextContent(words);
  });

  test("lists the last five", async () => {
    await startWithLoadsOf(5, 0, 1, 2, 3, 4);

    await untilListed(["Day 0", "Day 1", "Day 2", "Day 3", "Day 4"]);
  });

  test("does not claim that there are no measurements while the first restore runs", async () => {
    const phone = testPhone();
    phone.network.adapter = () => new Promise(() => {});
    await startSignedIn({ phone });
    await screen.findByText("Looking for your measurements");

    expect(screen.queryByText("No measurements yet")).toBeNull();
  });
});

describe("the Dashboard", () => {
  test("takes 7 days as today and the six days before it", async () => {
    await startWithLoadsOf(0, 0, 6, 7);

    await openTab("Dashboard");

    expect(await screen.findByLabelText(/^Measurements per day/)).toHaveAccessibleName(
      "Measurements per day. Jun 4: 1 measurement; Jun 10: 2 measurements; none on 5 other days.",
    );
  });

  test("finds in a longer period what an empty week lacks", async () => {
    await startWithLoadsOf(89, 90);
    await openTab("Dashboard");
    await screen.findByText("Nothing to chart yet");

    await press("90 days", "radio");

    expect(await screen.findByLabelText("Mar 13 – Jun 10, 2026: 1 measurement")).toBeVisible();
  });

  test("labels average density as total weight ÷ total cube", async () => {
    await startWithLoadsOf(0);

    await openTab("Dashboard");

    const label = "Average density (total weight ÷ total cube): 9.38 pcf";
    expect(await screen.findByLabelText(label)).toBeVisible();
  });

  test("gives the exact figure of a day that is touched", async () => {
    await startWithLoadsOf(0, 6, 6);
    await openTab("Dashboard");

    await fireEventAsync(await screen.findByLabelText(/^Cubic feet per day/), "responderRelease", {
      nativeEvent: { locationX: 0 },
    });

    expect(screen.getByText("Jun 4: 106.67 cu ft")).toBeVisible();
  });

  test("puts a day at the same place in both daily charts", async () => {
    await startSignedIn({ measurements: [measuredDaysAgo(0, "Huge", { pieces: 999 })] });
    await openTab("Dashboard");

    await screen.findByLabelText(/^Cubic feet per day/);

    const labels = screen.UNSAFE_getAllByProps({ text: "Jun 10" });
    const places = new Set(labels.map(({ props }) => props.x));
    expect([...places]).toEqual([expect.any(Number)]);
  });

  test("warns that its figures may be short before the first restore", async () => {
    await startWithLoadsOf(0);

    await openTab("Dashboard");

    expect(await screen.findByText("Restore not finished")).toBeVisible();
  });

  test("catches up with a delete that was made while it was covered", async () => {
    await startWithLoadsOf(0, 1);
    await openTab("Dashboard");
    await screen.findByLabelText(/2026: 2 measurements/);
    await openTab("History");
    await fireEventAsync(await screen.findByLabelText(/^Day 1/), "accessibilityAction");

    await openTab("Dashboard");

    expect(await screen.findByLabelText(/2026: 1 measurement/)).toBeVisible();
  });
});

describe("today moves on", () => {
  test("on Home at midnight", async () => {
    await startWithLoadsOf(0);
    await screen.findByLabelText("Today: 1 measurement");

    returnToAppAt(new Date(2026, 5, 10, 23, 59, 59, 700));

    expect(await screen.findByLabelText("Today: 0 measurements")).toBeVisible();
  });

  test("in History's filter when the app comes back on another day", async () => {
    await startWithLoadsOf(0, 6);
    await openTab("History");
    await press("All dates");
    await press("Last 7 days");
    await press("Done");
    await untilListed(["Day 0", "Day 6"]);

    returnToAppAt(new Date(2026, 5, 11, 6));

    await untilListed(["Day 0"]);
  });

  test("on the Dashboard when the app comes back on another day", async () => {
    await startWithLoadsOf(0, 6);
    await openTab("Dashboard");
    await screen.findByLabelText("Jun 4 – Jun 10, 2026: 2 measurements");

    returnToAppAt(new Date(2026, 5, 11, 6));

    expect(await screen.findByLabelText("Jun 5 – Jun 11, 2026: 1 measurement")).toBeVisible();
  });
});
