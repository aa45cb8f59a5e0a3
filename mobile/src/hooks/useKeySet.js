import { useCallback, useState } from "react";

/** A Set in state, such as the selected rows of a list. Its functions are stable. */
export function useKeySet() {
  const [keys, setKeys] = useState(() => new Set());

  const toggleKey = useCallback((key) => {
    setKeys((previousKeys) => {
      const nextKeys = new Set(previousKeys);
      if (!nextKeys.delete(key)) {
        nextKeys.add(key);
      }
      return nextKeys;
    });
  }, []);
  const replaceKeys = useCallback((nextKeys) => setKeys(new Set(nextKeys)), []);

  return { keys, toggleKey, replaceKeys };
}
