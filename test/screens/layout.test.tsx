import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { openTab, press, startSignedIn } from "../phone/runApp.tsx";
import { fivePallets } from "../support/fivePallets.ts";

const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};
const viewsIn = (view) => (view.children ?? []).filter((child) => typeof child !== "string");
const textOf = (view) => (typeof view === "string" ? view : view.children?.map(textOf).join(" "));
const isRow = (view) => styleOf(view).flexDirection === "row";
const grows = (view) => styleOf(view).flexGrow > 0 || styleOf(view).flex > 0;

/** A browser shrinks such a view to its content. A phone gives it all the width that there is. */
function takesAllWidth(view) {
  if ("width" in styleOf(view) || styleOf(view).position === "absolute") return false;
  return viewsIn(view).some((child) => (isRow(view) && grows(child)) || takesAllWidth(child));
}

/** The text of each view that is not meant to grow, yet would squeeze its neighbours out. */
function crowdingIn(view) {
  const children = viewsIn(view);
  const neighbours = isRow(view) && children.length > 1 ? children : [];
  const crowding = neighbours.filter((child) => !grows(child) && takesAllWidth(child));
  return [...crowding.map(textOf), ...children.flatMap(crowdingIn)];
}

test.each([
  ["Home", () => openTab("Home"), "Recent"],
  ["the form", () => press("Manual entry"), "Size of one pallet"],
  ["Settings", () => openTab("Settings"), "Parcel divisor"],
])(
  "nothing in %s crowds out its neighbours under a phone's layout rules",
  async (_, open, text) => {
    await startSignedIn({ measurements: fivePallets() });

    await open();

    await screen.findByText(text);
    expect([screen.toJSON()].flat().flatMap(crowdingIn)).toEqual([]);
  },
);
