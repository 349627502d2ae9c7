import { screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { measurementOf } from "../../dev/sampleMeasurements.ts";

export function measuredDaysAgo(days, reference, fields = {}) {
  const createdAt = subDays(Date.now(), days).toISOString();
  return measurementOf({ reference, createdAt, ...fields });
}

/** Moves the phone's clock, which then runs on. */
export function setClock(date) {
  const offsetMs = date.getTime() - new Date().getTime();
  jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + offsetMs);
}

export const findCard = (reference) => screen.findByLabelText(new RegExp(`^${reference}, class`));

/** Waits until the cards on screen are those with these references, in any order. */
export function untilListed(references) {
  const referenceOf = (card) => card.props.accessibilityLabel.split(", class ")[0];
  const listed = () => screen.queryAllByLabelText(/, class \d/).map(referenceOf);
  return waitFor(() => expect(listed().sort()).toEqual([...references].sort()));
}
