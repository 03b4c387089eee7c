import { toFilePath, toFileUri } from './fileUris';

it('percent-encodes reserved characters in a file URI', () => {
  expect(toFileUri('/cache/Été #2 50%.jpg')).toBe('file:///cache/%C3%89t%C3%A9%20%232%2050%25.jpg');
});

it('decodes a file URI to a path', () => {
  expect(toFilePath('file:///cache/%C3%89t%C3%A9%20%232.jpg')).toBe('/cache/Été #2.jpg');
});

it('does not decode a path without a scheme', () => {
  expect(toFilePath('/cache/50%.jpg')).toBe('/cache/50%.jpg');
});
