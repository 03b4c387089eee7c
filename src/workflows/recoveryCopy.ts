import type * as z from 'zod';
import { draftSessionSchema, type DraftSession } from '../models/draft';
import { timestampSchema } from '../models/fields';
import type { Photo } from '../models/photo';
import { readStoredJson } from '../services/keyValueStorage';
import type { Services } from '../services/services';

/** Only the copy that is written before the camera opens has `captureStartedAt`. */
const recoveryCopySchema = draftSessionSchema.extend({ captureStartedAt: timestampSchema.optional() });

type RecoveryCopy = z.infer<typeof recoveryCopySchema>;

/** Android may terminate the app behind the camera, and the persistence middleware does not await its writes. */
export function writeRecoveryCopyBeforeCapture(
  { keyValueStorage, clock }: Services,
  session: DraftSession,
): Promise<void> {
  const recoveryCopy: RecoveryCopy = { ...session, captureStartedAt: clock.getTimestamp() };
  return keyValueStorage.setItem('draft', JSON.stringify(recoveryCopy));
}

async function importInterruptedCapture(
  { photoPicker, photoStorage, idGenerator }: Services,
  captureStartedAt: number | undefined,
): Promise<Photo | null> {
  if (captureStartedAt === undefined) return null;
  const uri = await photoPicker.findInterruptedCapture(captureStartedAt);
  return uri === null ? null : photoStorage.importPhoto(uri, idGenerator.createId());
}

/** Returns the stored draft session, including a photo that was taken while the app was terminated. */
export async function readRecoveryCopy(services: Services): Promise<DraftSession | null> {
  const recoveryCopy = await readStoredJson(services.keyValueStorage, 'draft', recoveryCopySchema);
  if (!recoveryCopy) return null;

  const { captureStartedAt, ...session } = recoveryCopy;
  const photo = await importInterruptedCapture(services, captureStartedAt).catch(
    services.crashReporter.reportError,
  );
  if (!photo) return session;
  return { ...session, draft: { ...session.draft, photos: [...session.draft.photos, photo] } };
}
