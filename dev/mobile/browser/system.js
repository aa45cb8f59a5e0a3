export { clearImageCache, copyText, copyText as shareText, openUrl } from "@/device/system";

export async function openSettings() {
  window.alert("On a phone, this opens the system settings of Crispin.");
}

export function applyAppearance({ backgroundColor }) {
  document.body.style.backgroundColor = backgroundColor;
}
