import { BACKUP_SETTINGS } from '../../../dev/testing/backupHelpers';
import { buildLogbook, buildPour } from '../../../dev/testing/builders';
import { MAX_MANIFEST_POUR_COUNT } from './manifest';
import { parseManifest, serializeManifest } from './manifestJson';

it('parses a manifest that starts with a byte order mark', () => {
  const json = serializeManifest(buildLogbook(), BACKUP_SETTINGS, 0);

  expect(parseManifest(`\ufeff${json}`)).toEqual(JSON.parse(json));
});

it('does not serialize more pours than can be restored', () => {
  const logbook = buildLogbook({ pours: new Array(MAX_MANIFEST_POUR_COUNT + 1).fill(buildPour()) });

  expect(() => serializeManifest(logbook, BACKUP_SETTINGS, 0)).toThrow('code=tooLarge');
});
