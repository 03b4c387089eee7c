export function createObjectUrl(contents: Uint8Array, mimeType: string): string {
  return URL.createObjectURL(new Blob([new Uint8Array(contents)], { type: mimeType }));
}

export async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Request failed: status=${response.status}, url=${url}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Opens the browser's file chooser. Returns an empty list if it is canceled. */
export function selectFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function downloadFile(fileName: string, contents: Uint8Array, mimeType: string): void {
  Object.assign(document.createElement('a'), {
    download: fileName,
    href: createObjectUrl(contents, mimeType),
  }).click();
}
