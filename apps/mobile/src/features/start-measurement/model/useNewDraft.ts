import { INITIAL_DEFAULTS } from "@cubeslip/freight";
import { newDraft, type Draft } from "@/entities/draft/model/draft";
import { useUserDefaults } from "@/entities/user-defaults/model/userDefaults";
import { useDevice } from "@/shared/device";

/** Makes empty drafts in the user's default units. */
export function useNewDraft(): () => Draft {
  const { crypto } = useDevice();
  const { data: defaults = INITIAL_DEFAULTS } = useUserDefaults();
  return () => newDraft(crypto.randomUuid(), defaults);
}
