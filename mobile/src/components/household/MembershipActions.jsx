import { useState } from "react";
import { StyleSheet } from "react-native";

import { DisplayNameSheet } from "@/components/settings/DisplayNameSheet";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useDisplayNameGuard } from "@/hooks/sharing/useDisplayNameGuard";

import { LeaveHouseholdSheet } from "./DepartureSheets";
import { JoinHouseholdSheet } from "./JoinHouseholdSheet";

export function MembershipActions({ household }) {
  const { runWithDisplayName, nameSheetProps } = useDisplayNameGuard();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowCard style={styles.card}>
        <ListRow
          icon="home-import-outline"
          title={translate("household.join.title")}
          onPress={() => runWithDisplayName(() => setOpenSheet("join"))}
        />
        {household.members.length > 1 && (
          <ListRow
            isDestructive
            icon="home-export-outline"
            title={translate("household.leave.action")}
            onPress={() => setOpenSheet("leave")}
          />
        )}
      </RowCard>
      {nameSheetProps && <DisplayNameSheet {...nameSheetProps} />}
      {openSheet === "join" && <JoinHouseholdSheet household={household} onClose={closeSheet} />}
      {openSheet === "leave" && <LeaveHouseholdSheet household={household} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 6 },
});
