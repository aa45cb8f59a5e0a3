/** @returns {import("@/api/schema").ScanItem} */
export function buildScanItem(overrides) {
  return {
    name: "Milk",
    foodId: "milk",
    category: "dairy",
    quantity: "1",
    unit: "l",
    storage: "fridge",
    printedDate: null,
    dateKind: null,
    barcode: null,
    brand: null,
    confidence: 0.95,
    cropKey: null,
    ...overrides,
  };
}

export function buildEggsItem(overrides) {
  const eggs = { name: "Eggs", foodId: "egg", category: "eggs", quantity: "6", unit: "pcs" };
  return buildScanItem({ ...eggs, ...overrides });
}

/** @returns {import("@/api/schema").Scan} A finished scan that found milk and eggs. */
export function buildScan(overrides) {
  return {
    id: "20000000-0000-4000-8000-000000000001",
    photoKey: "20000000-0000-4000-8000-000000000002",
    purpose: "foods",
    state: overrides?.error ? "failed" : "ready",
    error: null,
    items: [buildScanItem(), buildEggsItem()],
    purchasedOn: null,
    printedDate: null,
    dateKind: null,
    createdAt: "2027-03-09T12:00:00Z",
    ...overrides,
  };
}
