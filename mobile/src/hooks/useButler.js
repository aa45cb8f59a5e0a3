import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";

const DEFAULT_BUTLER_ID = "butler1";

export function useButlerId() {
  return useProfile()?.butlerId ?? DEFAULT_BUTLER_ID;
}

/** Translates a key whose entry has one text per butler ID. */
export function useButlerLine(key, options) {
  return translate(`${key}.${useButlerId()}`, options);
}
