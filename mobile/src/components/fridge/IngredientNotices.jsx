import { StorageHint } from "@/components/ingredients/StorageHint";
import { OfflineNotice } from "@/components/states/OfflineState";
import { Notice } from "@/components/themed/Notice";
import { translate } from "@/constants/i18n";
import { useIsOnline } from "@/hooks/useIsOnline";

/** Gives food-safety advice, and the reason why Share is disabled. */
export function IngredientNotices({ ingredient, status, restriction }) {
  const isOnline = useIsOnline();
  const isExpired = status === "expired";

  return (
    <>
      {restriction && (
        <Notice
          tone={isExpired ? "error" : "neutral"}
          title={isExpired && translate("fridge.detail.unsafe")}
          message={translate(`sharing.restrictions.${restriction}`)}
        />
      )}
      {!restriction && !isOnline && (
        <OfflineNotice message={translate("fridge.detail.shareOffline")} />
      )}
      {status === "check_before_use" && (
        <Notice tone="warning" icon="eye" message={translate("fridge.detail.checkBeforeUse")} />
      )}
      {!isExpired && <StorageHint ingredient={ingredient} />}
    </>
  );
}
