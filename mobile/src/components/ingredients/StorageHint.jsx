import { Notice } from "@/components/themed/Notice";
import { translate } from "@/constants/i18n";
import { STORAGE_ICONS } from "@/constants/icons";
import { getRecommendedStorage } from "@/domain/shelfLife";

/** Says where `ingredient` belongs. Renders nothing if it keeps where it is. */
export function StorageHint({ ingredient }) {
  const recommendedStorage = getRecommendedStorage(ingredient);
  if (!recommendedStorage) {
    return null;
  }
  const message = translate("ingredientForm.wrongStorage", {
    current: translate(`ingredientForm.inStorage.${ingredient.storage}`),
    recommended: translate(`ingredientForm.inStorage.${recommendedStorage}`),
  });
  return <Notice tone="warning" icon={STORAGE_ICONS[recommendedStorage]} message={message} />;
}
