export function PourDetailScreen() {
  return null;
}
