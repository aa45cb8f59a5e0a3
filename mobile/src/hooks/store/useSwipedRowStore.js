import { create } from "zustand";

/** The one list row whose swipe actions are showing. */
const useSwipedRowStore = create(() => ({ rowId: null }));

export function useIsRowSwiped(rowId) {
  return useSwipedRowStore((state) => state.rowId === rowId);
}

export function setSwipedRow(rowId) {
  useSwipedRowStore.setState({ rowId });
}

/** Does nothing if another row has been swiped since. */
export function clearSwipedRow(rowId) {
  if (useSwipedRowStore.getState().rowId === rowId) {
    setSwipedRow(null);
  }
}
