import { useToday } from "@/contexts/TodayContext";
import { findBundledProduct } from "@/domain/bundledProducts";
import { useEntryHistory } from "@/hooks/sync/useEntryHistory";

/** What the pure entry rules need to know besides the user's input. All of it works offline. */
export function useEntryContext() {
  const { findEntryByName, findEntryByBarcode } = useEntryHistory();
  return {
    today: useToday(),
    findEntryByName,
    findKnownProduct: (barcode) => findEntryByBarcode(barcode) ?? findBundledProduct(barcode),
  };
}
