import { useState } from "react";
import { StyleSheet } from "react-native";

import { DisplayNameSheet } from "@/components/settings/DisplayNameSheet";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";

import { JoinHouseholdSheet } from "./JoinHouseholdSheet";
import { LeaveHouseholdSheet } from "./LeaveHouseholdSheet";

export function MembershipActions({ household, onNameSaved }) {
  const { displayNameConfirmed } = useProfile();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function handleNameSaved() {
    closeSheet();
    onNameSaved();
  }

  return (
    <>
      <RowCard style={styles.card}>
        {!displayNameConfirmed && (
          <ListRow
            icon="account-edit-outline"
            title={translate("household.chooseName")}
            onPress={() => setOpenSheet("name")}
          />
        )}
        <ListRow
          icon="home-import-outline"
          title={translate("household.join.title")}
          onPress={() => setOpenSheet("join")}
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
      {openSheet === "name" && <DisplayNameSheet onSaved={handleNameSaved} onClose={closeSheet} />}
      {openSheet === "join" && <JoinHouseholdSheet household={household} onClose={closeSheet} />}
      {openSheet === "leave" && <LeaveHouseholdSheet household={household} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 6 },
});
