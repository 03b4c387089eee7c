export function DraftRecoveryDialog() {
  return null;
}
