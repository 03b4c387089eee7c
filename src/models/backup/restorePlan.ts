import { dequal } from 'dequal';
import type { Logbook } from '../logbook';
import type { Paint } from '../paint';
import { getPhotoFileNames, type Pour } from '../pour';
import type { RecipeLine } from '../recipe';
import type { Tag } from '../tag';
import type { Technique } from '../technique';
import { mergeBackupPaints, mergeBackupTags, mergeBackupTechniques, type RecordMerge } from './libraryMerge';
import { toManifestPour, type Manifest, type ManifestLine, type ManifestPour } from './manifest';

const COMPARED_FIELDS = [
  'title',
  'pourDate',
  'rating',
  'techniqueId',
  'photos',
  'recipe',
  'surface',
  'notes',
  'tags',
  'sale',
] as const;

export type PourConflict = {
  localPour: Pour;
  /** The pour that is stored if the user selects the backup's version. */
  backupPour: Pour;
  differingFields: (typeof COMPARED_FIELDS)[number][];
  /** The number of photos in `localPour` that `backupPour` lacks. */
  removedPhotoCount: number;
};

type LibraryMerge = {
  techniques: RecordMerge<Technique>;
  paints: RecordMerge<Paint>;
  tags: RecordMerge<Tag>;
};

/** Compares a backup with the logbook. Every pour references techniques, paints and tags by their local ids. */
export type RestorePlan = {
  library: LibraryMerge;
  localPours: Pour[];
  /** True if the logbook has no pours. The restore then also applies the settings of the backup. */
  isLogbookEmpty: boolean;
  newPours: Pour[];
  conflicts: PourConflict[];
};

function resolveLine(line: ManifestLine, library: LibraryMerge): RecipeLine {
  if (line.kind !== 'paint') return line;
  const { paintId, ...values } = line;
  return { ...values, paint: library.paints.getRecord(paintId) };
}

function resolvePour({ techniqueId, tagIds, recipe, ...values }: ManifestPour, library: LibraryMerge): Pour {
  return {
    ...values,
    techniqueId: library.techniques.getRecord(techniqueId).id,
    // Two backup tags can match one local tag.
    tags: [...new Set(tagIds.map(library.tags.getRecord))],
    recipe: { lines: recipe.lines.map(line => resolveLine(line, library)), mixes: recipe.mixes },
  };
}

/** A sale may not precede its pour, so the local pour date is retained too where the backup's is later. */
function retainLocalSale(backupPour: Pour, { sale, pourDate }: Pour): Pour {
  if (backupPour.sale || !sale) return backupPour;
  return {
    ...backupPour,
    sale,
    pourDate: backupPour.pourDate > sale.soldOn ? pourDate : backupPour.pourDate,
  };
}

function comparePours(localPour: Pour, backupPour: Pour, library: LibraryMerge): PourConflict {
  // Resolving the local pour too means that a filled swatch or link does not count as a difference.
  const resolvedLocalPour = resolvePour(toManifestPour(localPour), library);
  const differingFields = COMPARED_FIELDS.filter(
    field => !dequal(resolvedLocalPour[field], backupPour[field]),
  );
  const backupFileNames = getPhotoFileNames([backupPour]);
  const removedPhotoCount = localPour.photos.filter(photo => !backupFileNames.has(photo.fileName)).length;
  return { localPour, backupPour, differingFields, removedPhotoCount };
}

export function createRestorePlan(logbook: Logbook, manifest: Manifest): RestorePlan {
  const library = {
    techniques: mergeBackupTechniques(logbook.techniques, manifest.techniques),
    paints: mergeBackupPaints(logbook.paints, manifest.paints),
    tags: mergeBackupTags(logbook.tags, manifest.tags),
  };
  const plan: RestorePlan = {
    library,
    localPours: logbook.pours,
    isLogbookEmpty: logbook.pours.length === 0,
    newPours: [],
    conflicts: [],
  };
  const localPoursById = new Map(logbook.pours.map(pour => [pour.id, pour]));

  for (const manifestPour of manifest.pours) {
    const backupPour = resolvePour(manifestPour, library);
    const localPour = localPoursById.get(backupPour.id);
    if (localPour) {
      const conflict = comparePours(localPour, retainLocalSale(backupPour, localPour), library);
      if (conflict.differingFields.length > 0) plan.conflicts.push(conflict);
    } else {
      plan.newPours.push(backupPour);
    }
  }
  return plan;
}
