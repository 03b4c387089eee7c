import { useRef, useState } from 'react';
import { addDraftPhotos, type PhotoFailure, type PhotoSource } from '../../../store/draftPhotoThunks';
import { useAppDispatch } from '../../../store/hooks';

export type PhotoImport = ReturnType<typeof usePhotoImport>;

/** Tracks one import at a time. The wizard owns this state, because an import can outlast the Photos step. */
export function usePhotoImport() {
  const dispatch = useAppDispatch();
  const [isImporting, setIsImporting] = useState(false);
  const [remainingCount, setRemainingCount] = useState(0);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);
  const importRef = useRef<Promise<PhotoFailure | null>>(null);

  async function addPhotos(source: PhotoSource) {
    if (importRef.current) return;
    setIsImporting(true);
    setFailure(null);
    importRef.current = dispatch(addDraftPhotos(source, setRemainingCount));
    setFailure(await importRef.current);
    importRef.current = null;
    setRemainingCount(0);
    setIsImporting(false);
  }

  return {
    isImporting,
    remainingCount,
    failure,
    addPhotos,
    clearFailure: () => setFailure(null),
    /** Resolves with the failure of the import in progress, or null if it succeeds or there is none. */
    waitForImport: async () => importRef.current,
  };
}
