import * as z from 'zod';
import type { Logbook } from '../logbook';
import type { Settings } from '../settings';
import { BackupError } from './backupError';
import {
  MANIFEST_FORMAT,
  MANIFEST_VERSION,
  manifestSchema,
  MAX_MANIFEST_POUR_COUNT,
  toManifestPour,
  type Manifest,
} from './manifest';
import { findInvalidId, type FieldPath } from './manifestReferences';

const MAX_RECORD_NAME_LENGTH = 160;

/** Matches a manifest of any version. */
const headerSchema = z.looseObject({ format: z.literal(MANIFEST_FORMAT) });

const nameSchema = z.string().trim().min(1).max(MAX_RECORD_NAME_LENGTH);
const namedRecordSchema = z.object({ title: nameSchema, colorName: nameSchema, name: nameSchema }).partial();

function createRecordError(fields: Record<string, unknown>, path: FieldPath): BackupError {
  const [listName, index] = path;
  const records = fields[String(listName)];
  const record = Array.isArray(records) ? namedRecordSchema.safeParse(records[Number(index)]).data : null;
  return new BackupError({
    code: 'invalidRecord',
    fieldPath: z.core.toDotPath(path),
    recordName: record?.title ?? record?.colorName ?? record?.name ?? null,
  });
}

function isFileNameWithPath({ path, input }: z.core.$ZodIssue): boolean {
  return path.at(-1) === 'fileName' && typeof input === 'string' && /[/\\]/.test(input);
}

function validateManifest(value: unknown): Manifest {
  const { data: fields } = headerSchema.safeParse(value);
  if (!fields) throw new BackupError({ code: 'notBackup' });
  if (Number(fields.version) > MANIFEST_VERSION) throw new BackupError({ code: 'newerVersion' });
  if (Array.isArray(fields.pours) && fields.pours.length > MAX_MANIFEST_POUR_COUNT) {
    throw new BackupError({ code: 'tooLarge' });
  }

  const { data: manifest, error } = manifestSchema.safeParse(fields, { reportInput: true });
  if (error?.issues.some(isFileNameWithPath)) throw new BackupError({ code: 'unsafePath' });
  if (error) throw createRecordError(fields, error.issues[0]?.path ?? []);

  const invalidIdPath = findInvalidId(manifest);
  if (invalidIdPath) throw createRecordError(fields, invalidIdPath);
  return manifest;
}

function parseJson(json: string): unknown {
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(json.trimStart());
  } catch {
    throw new BackupError({ code: 'damaged' });
  }
}

/** Throws BackupError unless `json` is a manifest that this version can restore. */
export function parseManifest(json: string): Manifest {
  return validateManifest(parseJson(json));
}

/** Applies the validation of parseManifest, so it throws instead of returning JSON that cannot be restored. */
export function serializeManifest(logbook: Logbook, settings: Settings, createdAt: number): string {
  const manifest: Manifest = {
    format: MANIFEST_FORMAT,
    version: MANIFEST_VERSION,
    createdAt,
    settings,
    ...logbook,
    pours: logbook.pours.map(toManifestPour),
  };
  return JSON.stringify(validateManifest(manifest));
}
