import { radius, size, space, stroke } from "@cubeslip/design-tokens";
import { formatDensity, type ClassTable, type RoomToBreaks } from "@cubeslip/freight";
import { View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Text, useIsLargeText } from "@/shared/ui";

/** The density as a needle in its class's band, between the dearer class and the cheaper one. */
export function BandGauge({ room, table }: { room: RoomToBreaks; table: ClassTable }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { band, densityPcf, position } = room;
  const dearer = table.bands.find(({ maxPcf }) => maxPcf === band.minPcf);
  const cheaper = table.bands.find(({ minPcf }) => minPcf === band.maxPcf);
  const span = cheaper ? `${band.minPcf} to ${band.maxPcf} pcf` : `${band.minPcf} pcf and up`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDensity(densityPcf)}, in the band of class ${band.freightClass}: ${span}`}
      style={styles.gauge}
    >
      {dearer && <NeighbourBand freightClass={dearer.freightClass} />}
      <View style={styles.ownBand}>
        <View style={[styles.track, styles.ownTrack]}>
          {position !== null && (
            <>
              <View style={{ flexGrow: position }} />
              <View style={styles.needle} />
              <View style={{ flexGrow: 1 - position }} />
            </>
          )}
        </View>
        <Text variant="caption" weight="semibold" centered style={styles.ownLabel}>
          {`Class ${band.freightClass}:${isLargeText ? "\n" : " "}${span}`}
        </Text>
      </View>
      {cheaper && <NeighbourBand freightClass={cheaper.freightClass} />}
    </View>
  );
}

function NeighbourBand({ freightClass }: { freightClass: string }) {
  const styles = useStyles();
  return (
    <View style={styles.neighbour}>
      <View style={styles.track} />
      <Text variant="caption" color="muted" centered>
        {freightClass}
      </Text>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  gauge: { flexDirection: "row", gap: space.xs, paddingTop: space.xs },
  ownBand: { flex: 1, gap: space.sm },
  ownLabel: { paddingHorizontal: space.sm },
  neighbour: { minWidth: size.target, gap: space.sm },
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.hairline },
  ownTrack: { flexDirection: "row", alignItems: "center", backgroundColor: colors.accent },
  needle: {
    width: space.sm,
    height: space.xl,
    borderRadius: radius.pill,
    borderWidth: stroke.bold,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
