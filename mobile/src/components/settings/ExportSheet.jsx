import { EXPORT_FORMATS } from "@/api/account";
import { Sheet } from "@/components/overlays/Sheet";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useExportMutation } from "@/hooks/queries/account";

const FORMAT_ICONS = { json: "database-outline", csv: "table" };

export function ExportSheet({ onClose }) {
  const exportData = useExportMutation();
  return (
    <Sheet
      title={translate("dataExport.action")}
      subtitle={translate("dataExport.hint")}
      onClose={onClose}
    >
      <RowCard>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={translate(`dataExport.${format}.title`)}
            subtitle={translate(`dataExport.${format}.subtitle`)}
            isLoading={exportData.isPending && exportData.variables === format}
            onPress={() => exportData.mutate(format, { onSuccess: onClose })}
          />
        ))}
      </RowCard>
      <ErrorNotice error={exportData.error} />
    </Sheet>
  );
}
