export function PaintDetailScreen() {
  return null;
}
