import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { BarTextLimit, Sheet, Text } from "@/shared/ui";

function renderInBar(children, { fontScale }) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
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

test("a sheet opened from a bar follows the phone's text size in full", async () => {
  renderInBar(<Sheet title="What gives the scale?" />, { fontScale: 2 });

  expect(await screen.findByText("What gives the scale?")).toHaveProp("allowFontScaling", true);
});
