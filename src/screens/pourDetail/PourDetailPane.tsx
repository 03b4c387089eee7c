export function PourDetailPane(_props: { pourId: string }) {
  return null;
}
