import type { Logbook } from '../logbook';
import { getPhotoFileNames, type Pour } from '../pour';
import { getPaintLines } from '../recipe';
import type { RecordMerge } from './libraryMerge';
import type { RestorePlan } from './restorePlan';

type RestoreChanges = {
  /** The records to insert or overwrite. */
  records: Logbook;
  /** The photos that the logbook references after the restore. */
  referencedFileNames: Set<string>;
  /** The photos that only the replaced pours referenced. */
  removedFileNames: string[];
};

/** `replacedPourIds` identifies the conflicts for which the user selected the backup's version. */
export function getRestoreChanges(plan: RestorePlan, replacedPourIds: ReadonlySet<string>): RestoreChanges {
  const conflictingPours = plan.conflicts.map(conflict => conflict.backupPour);
  const declinedPours = conflictingPours.filter(pour => !replacedPourIds.has(pour.id));
  const pours = [...plan.newPours, ...conflictingPours.filter(pour => replacedPourIds.has(pour.id))];

  /** A record that only declined pours use was merged or deleted locally, so it is not added again. */
  function selectRecords<Item extends { id: string }>(
    { addedRecords, updatedRecords }: RecordMerge<Item>,
    getReferencedIds: (pour: Pour) => string[],
  ): Item[] {
    const requiredIds = new Set(pours.flatMap(getReferencedIds));
    const declinedIds = new Set(declinedPours.flatMap(getReferencedIds));
    return [
      ...updatedRecords,
      ...addedRecords.filter(({ id }) => requiredIds.has(id) || !declinedIds.has(id)),
    ];
  }

  const { techniques, paints, tags } = plan.library;
  const finalPoursById = new Map([...plan.localPours, ...pours].map(pour => [pour.id, pour]));
  const referencedFileNames = getPhotoFileNames([...finalPoursById.values()]);
  const localFileNames = [...getPhotoFileNames(plan.localPours)];
  return {
    records: {
      techniques: selectRecords(techniques, pour => [pour.techniqueId]),
      paints: selectRecords(paints, pour => getPaintLines(pour.recipe.lines).map(line => line.paint.id)),
      tags: selectRecords(tags, pour => pour.tags.map(tag => tag.id)),
      pours,
    },
    referencedFileNames,
    removedFileNames: localFileNames.filter(fileName => !referencedFileNames.has(fileName)),
  };
}
