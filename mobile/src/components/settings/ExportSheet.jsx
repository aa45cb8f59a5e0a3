import { EXPORT_FORMATS } from "@/api/account";
import { Sheet } from "@/components/overlays/Sheet";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";

const FORMAT_ICONS = { zip: "folder-zip-outline", json: "database-outline", csv: "table" };

export function ExportSheet({ onSelect, onClose }) {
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
            onPress={() => onSelect(format)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
