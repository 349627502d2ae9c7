import { HANDLING_UNITS, LENGTH_UNITS, PARCEL_DIVISORS, WEIGHT_UNITS } from "@cubeslip/freight";
import { useMutation } from "@tanstack/react-query";
import { HANDLING_UNIT_LABELS } from "@/entities/measurement/model/labels";
import {
  changeDefaults,
  useUserDefaults,
  type DefaultsChange,
} from "@/entities/user-defaults/model/userDefaults";
import { useDatabase } from "@/shared/storage";
import { Banner, Card, CardRows, Loaded, SegmentsRow } from "@/shared/ui";

export function DefaultsCard() {
  const db = useDatabase();
  const query = useUserDefaults();
  const saving = useMutation({
    mutationFn: (change: DefaultsChange) => changeDefaults(db, change, Date.now()),
  });

  return (
    <Card title="Defaults">
      {saving.isError && (
        <Banner
          tone="danger"
          title="That change was not saved"
          action={{ label: "Retry", onPress: () => saving.mutate(saving.variables) }}
        />
      )}
      <Loaded query={query}>
        {(defaults) => (
          <CardRows>
            <SegmentsRow
              label="Length unit"
              options={LENGTH_UNITS}
              value={defaults.defaultLengthUnit}
              onChange={(defaultLengthUnit) => saving.mutate({ defaultLengthUnit })}
            />
            <SegmentsRow
              label="Weight unit"
              options={WEIGHT_UNITS}
              value={defaults.defaultWeightUnit}
              onChange={(defaultWeightUnit) => saving.mutate({ defaultWeightUnit })}
            />
            <SegmentsRow
              label="Handling unit"
              options={HANDLING_UNITS}
              labelOf={(unit) => HANDLING_UNIT_LABELS[unit]}
              value={defaults.defaultHandlingUnit}
              onChange={(defaultHandlingUnit) => saving.mutate({ defaultHandlingUnit })}
            />
            <SegmentsRow
              label="Parcel divisor"
              hint="Gives a carton's dimensional weight. Your carrier's rates say which one applies."

              options={PARCEL_DIVISORS}
              value={defaults.parcelDivisor}
              onChange={(parcelDivisor) => saving.mutate({ parcelDivisor })}
            />
          </CardRows>
        )}
      </Loaded>
    </Card>
  );
}
