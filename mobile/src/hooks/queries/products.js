import { onlineManager, useMutation } from "@tanstack/react-query";

import { fetchProduct } from "@/api/products";
import { useEntryContext } from "@/hooks/ingredientForm/useEntryContext";

/**
 * Looks up a 14-digit barcode on the phone, then on the server. It always succeeds, with
 * `{ barcode, product, status }`; `status` is "found", "unknown" or "unreachable".
 */
export function useProductLookupMutation() {
  const { findKnownProduct } = useEntryContext();

  async function lookUpProduct(barcode) {
    const unreachableResult = { barcode, product: null, status: "unreachable" };
    const knownProduct = findKnownProduct(barcode);
    if (!knownProduct && !onlineManager.isOnline()) {
      return unreachableResult;
    }
    try {
      const product = knownProduct ?? (await fetchProduct(barcode));
      return { barcode, product, status: product ? "found" : "unknown" };
    } catch {
      return unreachableResult;
    }
  }

  return useMutation({ mutationFn: lookUpProduct });
}
