import { useMutation } from "@tanstack/react-query";
import type { ComponentProps } from "react";
import { changeDefaults, type DefaultsChange } from "@/entities/user-defaults/model/userDefaults";
import { useDatabase } from "@/shared/storage";
import { Banner, SegmentsRow } from "@/shared/ui";

type Props<Value extends string | number> = Omit<
  ComponentProps<typeof SegmentsRow<Value>>,
  "onChange"
> & {
  changeOf: (value: Value) => DefaultsChange;
};

/** Saves a choice as it is made, and shows a failure beside it. */
export function DefaultRow<Value extends string | number>({ changeOf, ...row }: Props<Value>) {
  const db = useDatabase();
  const saving = useMutation({
    mutationFn: (change: DefaultsChange) => changeDefaults(db, change, Date.now()),
  });
  const failure = saving.isError && (
    <Banner
      tone="danger"
      title="That change was not saved"
      action={{ label: "Retry", onPress: () => saving.mutate(saving.variables) }}
    />
  );
  return (
    <SegmentsRow {...row} onChange={(value) => saving.mutate(changeOf(value))} notice={failure} />
  );
}
