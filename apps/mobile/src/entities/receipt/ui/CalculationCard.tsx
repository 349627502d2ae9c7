import { space, stroke } from "@cubeslip/design-tokens";
import { calculationSteps } from "@cubeslip/freight";
import { View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Card, NumberText, ReceiptLine } from "@/shared/ui";
import type { Receipt } from "../model/useReceipt";

export function CalculationCard({ measurement, table }: Receipt) {
  const styles = useStyles();
  return (
    <Card title="Calculation">
      {calculationSteps(measurement, table).map(({ label, working, result }) => (
        <View key={label} style={styles.step}>
          <ReceiptLine label={label} value={result} />
          <NumberText variant="detail">{working}</NumberText>
        </View>
      ))}
      <ReceiptLine label="Standard version" value={table.version} />
    </Card>
  );
}

const useStyles = stylesFor((colors) => ({
  step: {
    gap: space.xs,
    paddingBottom: space.md,
    borderBottomWidth: stroke.hairline,
    borderColor: colors.hairline,
  },
}));
