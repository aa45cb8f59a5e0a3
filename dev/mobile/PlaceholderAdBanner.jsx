import { AdSlot } from "@/components/ads/AdSlot";

export function PlaceholderAdBanner() {
  return <AdSlot title="Placeholder banner" text="A release shows the operator’s adverts here" />;
}
