import { surchargeNotes, type Load } from "@cubeslip/freight";
import { Banner } from "@/shared/ui";

/** A banner for each surcharge that the loads may attract. Usually there is none. */
export function SurchargeNotes({ loads }: { loads: readonly Load[] }) {
  return surchargeNotes(loads).map(({ kind, title, message }) => (
    <Banner key={kind} tone="info" icon="pricetag-outline" title={title} message={message} />
  ));
}
