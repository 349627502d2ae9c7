import { radius, space } from "@cubeslip/design-tokens";
import {
  classDoubt,
  formatCube,
  formatDensity,
  rateFreight,
  type ClassTable,
} from "@cubeslip/freight";
import type { ComponentProps } from "react";
import { View } from "react-native";
import { isLowConfidence } from "@/entities/measurement/model/isLowConfidence";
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
  const claims = scanClaims(form.fields.scan);
  const doubt = load && classDoubt(load, claims.scan?.marginIn, table);
  // The keyboard can push the form's own warnings out of view.
  const caution = isLowConfidence(claims)
    ? "Low confidence"
    : doubt && `Could be ${doubt.freightClass}`;
  const missing = whatIsMissing(form.readings);
  return (
    <View style={styles.strip}>
      <View style={styles.lines}>
        <View style={styles.line}>
          <StripText variant="caption" weight="medium" color="summaryLabel">
            {CLASS_LABEL}
          </StripText>
          {caution !== null && (
            <StripText variant="caption" color="summaryWarning">
              {caution}
            </StripText>
          )}
        </View>
        <View style={styles.line}>
          {cubicFeet !== null && <StripText>{formatCube(cubicFeet)}</StripText>}
          {rating && <StripText>{formatDensity(rating.densityPcf)}</StripText>}
          {missing !== null && <StripText color="summaryWarning">{missing}</StripText>}
        </View>
      </View>
      {rating && (
        <StripText
          aria-label={`${CLASS_LABEL}: ${rating.freightClass}`}
          variant="display"
          weight="bold"
          color="summaryFigure"
        >
          {rating.freightClass}
        </StripText>
      )}
    </View>
  );
}

function StripText(props: ComponentProps<typeof Text>) {
  const styles = useStyles();
  return (
    <Text variant="detail" weight="semibold" color="onSummary" style={styles.text} {...props} />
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
  text: { maxWidth: "100%" },
  lines: { flex: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
}));
