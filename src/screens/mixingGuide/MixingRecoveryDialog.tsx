export function MixingRecoveryDialog() {
  return null;
}
