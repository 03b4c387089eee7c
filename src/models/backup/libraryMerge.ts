import { dequal } from 'dequal';
import { normalizeText } from '../../utils/textNormalization';
import { getPaintKey, type Paint } from '../paint';
import type { Tag } from '../tag';
import { getGoToTechniques, MAX_GO_TO_COUNT, type Technique } from '../technique';

/** The result of matching a backup's paints, tags or techniques with the local ones. */
export type RecordMerge<Item> = {
  /** Returns the record that represents the backup's record `backupId` on this device. */
  getRecord: (backupId: string) => Item;
  /** Backup records that match no local record. */
  addedRecords: Item[];
  /** Local records whose empty fields the backup filled. */
  updatedRecords: Item[];
};

function getNameKey({ name }: { name: string }): string {
  return normalizeText(name);
}

/** Matches by id, then by key. A local id or key never changes, so the result has no duplicate of either. */
function mergeRecords<Item extends { id: string }>(
  localRecords: Item[],
  backupRecords: Item[],
  getKey: (record: Item) => string,
  fillEmptyFields: (localRecord: Item, backupRecord: Item) => Item = localRecord => localRecord,
): RecordMerge<Item> {
  const recordsById = new Map(localRecords.map(record => [record.id, record]));
  const idsByKey = new Map(localRecords.map(record => [getKey(record), record.id]));
  const idsByBackupId = new Map<string, string>();

  for (const record of backupRecords) {
    const id = recordsById.has(record.id) ? record.id : (idsByKey.get(getKey(record)) ?? record.id);
    const match = recordsById.get(id);
    if (!match) idsByKey.set(getKey(record), id);
    recordsById.set(id, match ? fillEmptyFields(match, record) : record);
    idsByBackupId.set(record.id, id);
  }

  // A Map retains insertion order, so the local records come first.
  const records = [...recordsById.values()];
  return {
    getRecord(backupId) {
      const record = recordsById.get(idsByBackupId.get(backupId) ?? backupId);
      if (!record) throw new Error(`Manifest has no such record: backupId=${backupId}`);
      return record;
    },
    addedRecords: records.slice(localRecords.length),
    updatedRecords: records
      .slice(0, localRecords.length)
      .filter((record, index) => !dequal(record, localRecords[index])),
  };
}

export function mergeBackupTags(localTags: Tag[], backupTags: Tag[]): RecordMerge<Tag> {
  return mergeRecords(localTags, backupTags, getNameKey);
}

export function mergeBackupPaints(localPaints: Paint[], backupPaints: Paint[]): RecordMerge<Paint> {
  const localBrands = new Map(localPaints.map(({ brand }) => [normalizeText(brand), brand]));
  const paintsWithLocalBrands = backupPaints.map(paint => ({
    ...paint,
    brand: localBrands.get(normalizeText(paint.brand)) ?? paint.brand,
  }));
  return mergeRecords(localPaints, paintsWithLocalBrands, getPaintKey, (localPaint, backupPaint) => ({
    ...localPaint,
    swatchHex: localPaint.swatchHex ?? backupPaint.swatchHex,
    purchaseUrl: localPaint.purchaseUrl ?? backupPaint.purchaseUrl,
  }));
}

/** Returns `goToOrder` by technique id. `backupGoTos` follow `localGoTos`, up to MAX_GO_TO_COUNT. */
function mergeGoToOrders(localGoTos: Technique[], backupGoTos: Technique[]): Map<string, number | null> {
  const orderOffset = (localGoTos.at(-1)?.goToOrder ?? -1) + 1;
  const goToOrders = new Map(localGoTos.map(({ id, goToOrder }) => [id, goToOrder]));
  for (const { id, goToOrder } of backupGoTos) {
    if (goToOrders.size < MAX_GO_TO_COUNT && !goToOrders.has(id)) {
      goToOrders.set(id, orderOffset + (goToOrder ?? 0));
    }
  }
  return goToOrders;
}

export function mergeBackupTechniques(
  localTechniques: Technique[],
  backupTechniques: Technique[],
): RecordMerge<Technique> {
  // Only a migration creates a curated technique, because one can never be renamed or deleted.
  const customTechniques = backupTechniques.map(item => ({ ...item, isCurated: false, goToOrder: null }));
  // The first merge only resolves ids, which the Go-To order requires. The second applies that order.
  const { getRecord } = mergeRecords(localTechniques, customTechniques, getNameKey);
  const backupGoTos = getGoToTechniques(backupTechniques).map(technique => ({
    ...technique,
    id: getRecord(technique.id).id,
  }));
  const goToOrders = mergeGoToOrders(getGoToTechniques(localTechniques), backupGoTos);

  const orderedTechniques = customTechniques.map(technique => ({
    ...technique,
    goToOrder: goToOrders.get(getRecord(technique.id).id) ?? null,
  }));
  return mergeRecords(localTechniques, orderedTechniques, getNameKey, (localTechnique, { goToOrder }) => ({
    ...localTechnique,
    goToOrder,
  }));
}
