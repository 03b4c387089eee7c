import {
  buildPaint,
  buildPhoto,
  buildPourWithPaints,
  buildSale,
  buildTag,
  buildTechnique,
} from '../../dev/testing/builders';
import { createTestServices } from '../../dev/testing/createTestServices';
import { collectFailureOutcomes } from '../../dev/testing/failureOutcomes';
import { readLogbook } from '../database/logbookRepository';
import { mergePaints } from '../database/paintRepository';
import { listAllPhotoFileNames } from '../database/photoRepository';
import { sql } from '../database/sql';
import { mergeTags } from '../database/tagRepository';
import { deleteTechnique } from '../database/techniqueRepository';
import { getPhotoRelativePath, PHOTO_VARIANTS } from '../services/photoStorage';
import { deletePour } from './deletePour';
import { savePour } from './savePour';

const storedPour = buildPourWithPaints([buildPaint({ id: 'source' }), buildPaint({ id: 'target' })], {
  techniqueId: 'custom',
  photos: [buildPhoto(), buildPhoto()],
  tags: [buildTag({ id: 'source' }), buildTag({ id: 'target' })],
  sale: buildSale(),
});
const newPour = buildPourWithPaints([buildPaint()], { tags: [buildTag()] });
const records = { pours: [storedPour], techniques: [buildTechnique({ id: 'custom' })] };
const merge = { sourceId: 'source', targetId: 'target' };

async function importPhotoAndSave(services, pour) {
  const photo = await services.photoStorage.importPhoto('file:///library/photo.jpg', 'imported');
  await savePour(services, { ...pour, photos: [...pour.photos, photo] });
}

const OPERATIONS = {
  'saving a new pour': services => importPhotoAndSave(services, newPour),
  'editing a pour': services =>
    importPhotoAndSave(services, { ...newPour, id: storedPour.id, photos: [storedPour.photos[1]] }),
  'deleting a pour': services => deletePour(services, storedPour.id),
  'merging paints': ({ database }) => mergePaints(database, merge, 1),
  'merging tags': ({ database }) => mergeTags(database, merge, 1),
  'reassigning a technique': ({ database }) =>
    deleteTechnique(database, { id: 'custom', replacementId: 'bloom' }, 1),
};

/** Replaces the SQL statement at `statementIndex`, counted across transactions, with an invalid one. */
function rejectStatementAt({ database }, statementIndex) {
  const { executeTransaction } = database;
  let statementCount = 0;
  database.executeTransaction = statements =>
    executeTransaction(
      statements.map(statement =>
        statementCount++ === statementIndex ? sql`DELETE FROM missing_table` : statement,
      ),
    );
  return () => statementCount > statementIndex;
}

const FAILURE_INJECTORS = {
  'file write or transaction': (services, writeIndex) => services.faults.rejectWriteAt(writeIndex),
  'SQL statement': rejectStatementAt,
};

async function listMissingPaths({ database, photoStorage }) {
  const storedPaths = (await photoStorage.listPhotoFiles()).map(file => file.relativePath);
  return (await listAllPhotoFileNames(database))
    .flatMap(fileName => PHOTO_VARIANTS.map(variant => getPhotoRelativePath(fileName, variant)))
    .filter(path => !storedPaths.includes(path));
}

async function readState(services) {
  return { logbook: await readLogbook(services.database), missingPaths: await listMissingPaths(services) };
}

describe.each(Object.entries(OPERATIONS))('%s', (_operationName, runOperation) => {
  let oldState;
  let newState;

  beforeAll(async () => {
    const services = await createTestServices(records);
    oldState = { logbook: await readLogbook(services.database), missingPaths: [] };
    await runOperation(services);
    newState = { logbook: await readLogbook(services.database), missingPaths: [] };
  });

  it.each(Object.entries(FAILURE_INJECTORS))(
    'rejects with the old state or resolves with the new state when any %s fails',
    async (_injectorName, injectFailure) => {
      const { rejected, fulfilled } = await collectFailureOutcomes({
        records,
        injectFailure,
        runOperation,
        readState,
      });

      expect(rejected).not.toHaveLength(0);
      expect(rejected).toEqual(rejected.map(() => oldState));
      expect(fulfilled).toEqual(fulfilled.map(() => newState));
    },
  );
});
