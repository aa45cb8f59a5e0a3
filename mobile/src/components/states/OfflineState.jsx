import { useMutation } from "@tanstack/react-query";

import { probeConnection } from "@/api/connectivity";
import { Button } from "@/components/themed/Button";
import { Notice } from "@/components/themed/Notice";
import { translate } from "@/constants/i18n";

import { StateView } from "./StateView";

/** For a screen that has nothing to show without a connection. */
export function OfflineState({ children, ...props }) {
  const probe = useMutation({ mutationFn: probeConnection });
  return (
    <StateView
      pose="concerned"
      icon="cloud-off-outline"
      title={translate("states.offline")}
      {...props}
    >
      <Button
        label={translate("common.tryAgain")}
        icon="refresh"
        variant="tonal"
        isLoading={probe.isPending}
        onPress={() => probe.mutate()}
      />
      {children}
    </StateView>
  );
}

/** For a screen whose content stays visible without a connection. */
export function OfflineNotice({ message, style }) {
  return (
    <Notice
      tone="inverse"
      icon="cloud-off-outline"
      title={translate("states.offline")}
      message={message}
      style={style}
    />
  );
}
