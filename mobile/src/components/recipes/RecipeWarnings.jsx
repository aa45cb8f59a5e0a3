import { Notice } from "@/components/themed/Notice";
import { formatList, translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { hasDietConflict } from "@/domain/dietFacts";
import { getExpiryStatus, isPastDate } from "@/domain/expiry";
import { needsThawing } from "@/domain/recipeMatching";
import { describeDietConflict } from "@/domain/recipeText";

/** What to know before cooking `recipe` from the first pack of each of `ownedLines`. */
export function RecipeWarnings({ recipe, ownedLines }) {
  const today = useToday();
  const profile = useProfile();
  const listNames = (isAffected) =>
    ownedLines.filter((line) => isAffected(line.packs[0])).map((line) => line.name);
  const frozenNames = listNames(needsThawing);
  const pastDateNames = listNames((pack) => isPastDate(getExpiryStatus(pack, today, 0)));

  return (
    <>
      {hasDietConflict(recipe, profile) && (
        <Notice tone="error" icon="alert" message={describeDietConflict(recipe, profile)} />
      )}
      {pastDateNames.length > 0 && (
        <Notice
          tone="warning"
          icon="eye"
          message={translate("recipes.detail.pastDate", { names: formatList(pastDateNames) })}
        />
      )}
      {frozenNames.length > 0 && (
        <Notice
          icon="snowflake"
          message={translate("recipes.detail.frozen", { names: formatList(frozenNames) })}
        />
      )}
    </>
  );
}
