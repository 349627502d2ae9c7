import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { BarTextLimit, OneLineText, Sheet, Text } from "@/shared/ui";
import { setTextSize } from "../phone/textSize.ts";

function renderInBar(children, { fontScale }) {
  setTextSize(fontScale);
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <BarTextLimit>{children}</BarTextLimit>
    </SafeAreaInsetsContext>,
  );
}

test.each([
  [1, { fontSize: 16, lineHeight: 24 }],
  [1.25, { fontSize: 20, lineHeight: 30 }],
  [2, { fontSize: 16 * 1.3, lineHeight: 24 * 1.3 }],
])(
  "at a text size of %s, a bar's letters and lines grow alike, to 1.3 times",
  (fontScale, style) => {
    renderInBar(<Text>Capture</Text>, { fontScale });

    expect(screen.getByText("Capture")).toHaveStyle(style);
    expect(screen.getByText("Capture")).toHaveProp("allowFontScaling", false);
  },
);

test("text that shrinks to fit has a box taller than its line", () => {
  renderInBar(<OneLineText variant="title">48</OneLineText>, { fontScale: 2 });

  const { minHeight, lineHeight } = StyleSheet.flatten(screen.getByText("48").props.style);
  expect(minHeight).toBeGreaterThan(lineHeight);
});

test("a sheet opened from a bar follows the phone's text size in full", async () => {
  renderInBar(
    <Sheet title="Scale">
      <Text>Pallet</Text>
    </Sheet>,
    { fontScale: 2 },
  );

  expect(await screen.findByText("Pallet")).toHaveProp("allowFontScaling", true);
});
