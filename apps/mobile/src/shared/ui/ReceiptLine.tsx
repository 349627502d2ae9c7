import { space } from "@cubeslip/design-tokens";
import { StyleSheet, View } from "react-native";
import { NumberText } from "./NumberText";
import { Text } from "./Text";

/** A label and its value on one line, or on two when they do not fit. */
export function ReceiptLine({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.line}>
      <Text variant="detail" color="muted">
        {label}
      </Text>
      <NumberText variant="detail" weight="semibold" style={styles.value}>
        {value}
      </NumberText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
  value: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
});
