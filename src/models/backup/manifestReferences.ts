import type { Manifest, ManifestPour } from './manifest';

export type FieldPath = PropertyKey[];

type LibraryIds = Record<'techniqueIds' | 'paintIds' | 'tagIds', Set<string>>;

function getIds(records: { id: string }[]): Set<string> {
  return new Set(records.map(record => record.id));
}

function findDuplicateId(lists: Record<string, { id: string }[]>): FieldPath | null {
  for (const [listName, records] of Object.entries(lists)) {
    const previousIds = new Set<string>();
    for (const [index, { id }] of records.entries()) {
      if (previousIds.has(id)) return [listName, index, 'id'];
      previousIds.add(id);
    }
  }
  return null;
}

function findInvalidRecipeId(recipe: ManifestPour['recipe'], paintIds: Set<string>): FieldPath | null {
  const mixIds = getIds(recipe.mixes);
  for (const [index, line] of recipe.lines.entries()) {
    if (line.kind === 'paint' && !paintIds.has(line.paintId)) return ['lines', index, 'paintId'];
    if (line.mixId !== null && !mixIds.has(line.mixId)) return ['lines', index, 'mixId'];
  }
  return findDuplicateId(recipe);
}

function findInvalidPourId(pour: ManifestPour, libraryIds: LibraryIds): FieldPath | null {
  if (!libraryIds.techniqueIds.has(pour.techniqueId)) return ['techniqueId'];
  if (!pour.tagIds.every(id => libraryIds.tagIds.has(id))) return ['tagIds'];
  const recipePath = findInvalidRecipeId(pour.recipe, libraryIds.paintIds);
  return recipePath ? ['recipe', ...recipePath] : findDuplicateId({ photos: pour.photos });
}

/** Returns the path of the first id that is a duplicate or that references no record. */
export function findInvalidId({ techniques, paints, tags, pours }: Manifest): FieldPath | null {
  const libraryIds = { techniqueIds: getIds(techniques), paintIds: getIds(paints), tagIds: getIds(tags) };
  for (const [index, pour] of pours.entries()) {
    const pourPath = findInvalidPourId(pour, libraryIds);
    if (pourPath) return ['pours', index, ...pourPath];
  }
  return findDuplicateId({ techniques, paints, tags, pours });
}
