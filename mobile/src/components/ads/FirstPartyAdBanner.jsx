export function FirstPartyAdBanner() {
  return null;
}
