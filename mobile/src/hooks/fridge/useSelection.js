import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler } from "react-native";

import { useServices } from "@/contexts/ServicesContext";
import { useKeySet } from "@/hooks/useKeySet";

/** Selects among `rows`. A row that leaves `rows` leaves the selection; Android's Back clears it. */
export function useSelection(rows) {
  const { haptics } = useServices();
  const { keys: selectedIds, toggleKey, replaceKeys } = useKeySet();
  const selectedRows = rows.filter(({ id }) => selectedIds.has(id));
  const isSelecting = selectedRows.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return;
      }
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        replaceKeys([]);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, replaceKeys]),
  );

  const toggleRow = useCallback(
    (id) => {
      haptics.signalSelection();
      toggleKey(id);
    },
    [haptics, toggleKey],
  );

  return {
    isSelecting,
    selectedIds,
    selectedRows,
    toggleRow,
    selectRows: (addedRows) => replaceKeys([...selectedIds, ...addedRows.map(({ id }) => id)]),
    clearSelection: () => replaceKeys([]),
  };
}
