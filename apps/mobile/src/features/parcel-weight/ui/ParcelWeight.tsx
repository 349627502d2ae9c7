import { formatWeight, parcelWeights, type Load } from "@cubeslip/freight";
import { useUserDefaults } from "@/entities/user-defaults/model/userDefaults";
import { Card, ReceiptLine, Text } from "@/shared/ui";

/** Always in pounds, because parcel carriers round to them. */
export function ParcelWeight({ load }: { load: Load }) {
  const divisor = useUserDefaults().data?.parcelDivisor;
  if (divisor === undefined) return null;

  const weights = parcelWeights(load, divisor);
  const perPiece = (pounds: number) =>
    load.pieces > 1 ? `${formatWeight(pounds, "lb")} each` : formatWeight(pounds, "lb");
  return (
    <Card title="As a parcel">
      <ReceiptLine label="Dimensional weight" value={perPiece(weights.dimensionalLbPerPiece)} />
      <ReceiptLine label="Billable weight" value={perPiece(weights.billableLbPerPiece)} />
      {load.pieces > 1 && (
        <ReceiptLine label="Billable in all" value={formatWeight(weights.totalBillableLb, "lb")} />
      )}
      <Text variant="caption" color="muted">
        Billed by its {weights.billedBy}. Dimensional weight is L × W × H in whole inches ÷{" "}
        {divisor}, rounded up.
      </Text>
    </Card>
  );
}
