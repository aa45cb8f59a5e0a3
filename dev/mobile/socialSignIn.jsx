// The dev server trusts only its local key pair, so phones use this stand-in too.
import { apiClient } from "@/api/client";
import { Button } from "@/components/themed/Button";

export function isProviderAvailable() {
  return true;
}

export async function requestIdentityToken(provider, nonce) {
  const email = `${provider}-user@example.com`;
  const response = await apiClient.post("/dev/identity-token", { provider, nonce, email });
  return response.data;
}

export function ProviderButton({ provider, label, onPress }) {
  return (
    <Button
      label={label}
      icon={provider}
      variant="neutral"
      background="surface"
      border="outline"
      onPress={onPress}
    />
  );
}
