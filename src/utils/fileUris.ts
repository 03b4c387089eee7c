/** Returns the percent-encoded `file://` URI of the absolute `path`. */
export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns the decoded path of a `file://` URI. A value without that scheme is already a path. */
export function toFilePath(uriOrPath: string): string {
  return uriOrPath.startsWith('file://') ? decodeURIComponent(uriOrPath.replace('file://', '')) : uriOrPath;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** `path` must be absolute. */
export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
