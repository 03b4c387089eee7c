import { PourDetailView } from './PourDetailView';

/** The pour beside the gallery in a wide window. The key resets the scroll offset for each pour. */
export function PourDetailPane({ pourId }: { pourId: string }) {
  return <PourDetailView key={pourId} isPane pourId={pourId} />;
}
