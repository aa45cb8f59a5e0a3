export function SyncProvider({ children }) {
  return children;
}
