import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { CaseList } from "@/components/moderation/CaseList";
import { SuspensionList } from "@/components/moderation/SuspensionList";
import { Badge } from "@/components/themed/Badge";
import { Chip, ChipRow } from "@/components/themed/Chip";
import { translate } from "@/constants/i18n";
import { useCasesQuery } from "@/hooks/queries/moderation";

const FILTERS = ["all", "listing", "user", "suspended"];

export function ModerationScreen() {
  const [selectedFilter, setSelectedFilter] = useState("all");
  const caseCounts = useCasesQuery("all").data?.counts;
  const staffBadge = <Badge label={translate("moderation.staff")} icon="shield-account" />;

  return (
    <Screen header={<StackHeader title={translate("moderation.title")} trailing={staffBadge} />}>
      <View style={styles.filters}>
        <ChipRow>
          {FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={translate(`moderation.filters.${filter}`)}
              count={caseCounts?.[filter]}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipRow>
      </View>
      {selectedFilter === "suspended" ? <SuspensionList /> : <CaseList filter={selectedFilter} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: 16, paddingTop: 2, paddingBottom: 8 },
});
