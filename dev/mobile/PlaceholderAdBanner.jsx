export function PlaceholderAdBanner() {
  return null;
}
