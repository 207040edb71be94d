export function PendingDrafts() {
  return null;
}
