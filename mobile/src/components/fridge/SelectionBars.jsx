import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { BackButton } from "@/components/layout/StackHeader";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { STORAGE_ICONS } from "@/constants/icons";

import { ActionTiles } from "./ActionTiles";
import { buildAction } from "./ingredientActions";

/** Replaces the TabHeader, at the same height, while rows are selected. */
export function SelectionHeader({ selection, visibleRows }) {
  return (
    <View style={styles.header}>
      <BackButton isModal onPress={selection.clearSelection} />
      <Text role="heading" aria-live="polite" variant="headlineSmall" style={styles.title}>
        {translate("fridge.selection.title", { count: selection.selectedRows.length })}
      </Text>
      <TextButton
        label={translate("fridge.selection.selectAll")}
        onPress={() => selection.selectRows(visibleRows)}
      />
    </View>
  );
}

export function SelectionFooter({ selection, actions }) {
  const [isMoveSheetOpen, setIsMoveSheetOpen] = useState(false);

  async function applyToSelection(action, ...args) {
    if (await action(selection.selectedRows, ...args)) {
      selection.clearSelection();
    }
  }

  return (
    <>
      <ActionTiles
        actions={[
          buildAction("usedUp", () => applyToSelection(actions.setStatus, "used")),
          buildAction("move", () => setIsMoveSheetOpen(true)),
          buildAction("buyAgain", () => applyToSelection(actions.buyAgain)),
          buildAction("discard", () => applyToSelection(actions.setStatus, "discarded")),
        ]}
      />
      {isMoveSheetOpen && (
        <OptionSheet
          title={translate("fridge.selection.moveTitle")}
          options={Object.entries(STORAGE_ICONS).map(([storage, icon]) => ({
            value: storage,
            label: translate(`storage.${storage}`),
            leading: <Icon name={icon} size={24} />,
          }))}
          onChange={(storage) => applyToSelection(actions.moveToStorage, storage)}
          onClose={() => setIsMoveSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 8,
    paddingRight: 20,
  },
  title: { flex: 1 },
});
