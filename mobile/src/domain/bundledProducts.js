import products from "@/constants/generated/products.json";

/** @returns {import("@/api/schema").Product | null} The product with this 14-digit `barcode`. */
export function findBundledProduct(barcode) {
  return products.find((product) => product.barcode === barcode) ?? null;
}
