import { radius, space } from "@cubeslip/design-tokens";
import {
  classDoubt,
  formatCube,
  formatDensity,
  rateFreight,
  type ClassTable,
} from "@cubeslip/freight";
import { View } from "react-native";
import { CLASS_LABEL } from "@/entities/measurement/model/labels";
import { stylesFor } from "@/shared/theme";
import { Text } from "@/shared/ui";
import { cubicFeetIn, loadIn } from "../model/readFields";
import { scanClaims } from "../model/scanClaims";
import type { FormFields } from "../model/useFields";
import { whatIsMissing } from "../model/whatIsMissing";

/** The cube, density and class of what is typed so far, and what is still missing. */
export function LiveRating({ form, table }: { form: FormFields; table: ClassTable }) {
  const styles = useStyles();
  const cubicFeet = cubicFeetIn(form.readings);
  const load = loadIn(form.readings);
  const rating = load && rateFreight(load, table);
  const doubt = load && classDoubt(load, scanClaims(form.fields.scan).scan?.marginIn, table);
  const missing = whatIsMissing(form.readings);
  return (
    <View style={styles.strip}>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="caption" color="summaryLabel">
            {CLASS_LABEL}
          </Text>
          {doubt && (
            <Text variant="caption" weight="semibold" color="summaryWarning">
              Could be {doubt.freightClass}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          {cubicFeet !== null && <Figure text={formatCube(cubicFeet)} />}
          {rating && <Figure text={formatDensity(rating.densityPcf)} />}
          {missing !== null && (
            <Text variant="detail" weight="semibold" color="summaryWarning" style={styles.part}>
              {missing}
            </Text>
          )}
        </View>
      </View>
      {rating && (
        <Text
          aria-label={`${CLASS_LABEL}: ${rating.freightClass}`}
          variant="display"
          color="summaryFigure"
        >
          {rating.freightClass}
        </Text>
      )}
    </View>
  );
}

function Figure({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Text variant="detail" weight="semibold" color="onSummary" style={styles.part}>
      {text}
    </Text>
  );
}

const useStyles = stylesFor((colors) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.summary,
  },
  words: { flex: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
  part: { flexShrink: 1 },
}));
