import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { translate } from "@/constants/i18n";

/** The frame that every state of the Scan screen shares. */
export function ScanLayout({ footer, children }) {
  return (
    <Screen
      background="surface"
      header={<StackHeader isModal title={translate("scan.title")} />}
      footer={footer}
      hasFooterDivider={false}
    >
      {children}
    </Screen>
  );
}
