export function PourAgainScreen() {
  return null;
}
