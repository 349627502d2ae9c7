import { formatDensity, NON_STACKABLE_HEIGHT_IN, nonStackableRating } from "@cubeslip/freight";
import { Banner } from "@/shared/ui";
import type { Receipt } from "../model/useReceipt";

export function NonStackableNote({ measurement, table }: Receipt) {
  const rating = nonStackableRating(measurement, table);
  if (!rating) return null;
  return (
    <Banner
      tone="neutral"
      icon="layers-outline"
      title={`If rated ${NON_STACKABLE_HEIGHT_IN} in high: class ${rating.freightClass}`}
      message={
        "Non-stackable freight is often rated at that height, which makes this " +
        `${formatDensity(rating.densityPcf)}. Carriers differ.`
      }
    />
  );
}
