import { Chip, ChipGroup } from "@/shared/ui";
import type { Marking } from "../model/marking";
import type { Measured } from "../model/measureMarking";
import { useScan } from "../model/useScan";
import { ScanCard } from "./ScanCard";
import { ScanVerdict } from "./ScanVerdict";

export function MarkingCard({ held }: { held: Measured }) {
  const { describeLoad } = useScan();
  const { choice, isBox, load } = held.marking;
  const onPallet = choice.kind === "pallet";

  const loadChip = (label: string, said: Marking["load"]) => (
    <Chip
      fillsRow
      label={label}
      selected={load === said}
      onPress={() => describeLoad({ load: load === said ? "unstated" : said })}
    />
  );

  return (
    <ScanCard>
      <ScanVerdict held={held} />
      <ChipGroup>
        {onPallet && loadChip("Within pallet", "within")}
        {onPallet && isBox && loadChip("Overhang", "overhangs")}
        <Chip label="Not a box" selected={!isBox} onPress={() => describeLoad({ isBox: !isBox })} />
      </ChipGroup>
    </ScanCard>
  );
}
