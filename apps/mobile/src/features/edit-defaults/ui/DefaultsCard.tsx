import { HANDLING_UNITS, LENGTH_UNITS, PARCEL_DIVISORS, WEIGHT_UNITS } from "@cubeslip/freight";
import { HANDLING_UNIT_LABELS } from "@/entities/measurement/model/labels";
import { useUserDefaults } from "@/entities/user-defaults/model/userDefaults";
import { Card, CardRows, Loaded } from "@/shared/ui";
import { DefaultRow } from "./DefaultRow";

export function DefaultsCard() {
  const query = useUserDefaults();
  return (
    <Card title="Defaults">
      <Loaded query={query}>
        {(defaults) => (
          <CardRows>
            <DefaultRow
              label="Length unit"
              options={LENGTH_UNITS}
              value={defaults.defaultLengthUnit}
              changeOf={(defaultLengthUnit) => ({ defaultLengthUnit })}
            />
            <DefaultRow
              label="Weight unit"
              options={WEIGHT_UNITS}
              value={defaults.defaultWeightUnit}
              changeOf={(defaultWeightUnit) => ({ defaultWeightUnit })}
            />
            <DefaultRow
              label="Handling unit"
              options={HANDLING_UNITS}
              labelOf={(unit) => HANDLING_UNIT_LABELS[unit]}
              value={defaults.defaultHandlingUnit}
              changeOf={(defaultHandlingUnit) => ({ defaultHandlingUnit })}
            />
            <DefaultRow
              label="Parcel divisor"
              hint="Gives a carton's dimensional weight. Your carrier's rates say which one applies."
              options={PARCEL_DIVISORS}
              value={defaults.parcelDivisor}
              changeOf={(parcelDivisor) => ({ parcelDivisor })}
            />
          </CardRows>
        )}
      </Loaded>
    </Card>
  );
}
