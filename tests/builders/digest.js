import { TODAY } from "./time";

/** @returns {import("@/api/schema").Digest} */
export function buildDigest({ localDate = TODAY, ...overrides } = {}) {
  return {
    id: `digest-${localDate}`,
    localDate,
    butlerId: "butler1",
    headline: "1 item expiring soon",
    body: "The milk today, if I may.",
    sentAt: `${localDate}T09:00:00Z`,
    read: false,
    ingredients: [],
    ...overrides,
  };
}
