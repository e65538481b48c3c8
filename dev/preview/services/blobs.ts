export async function readBlobRange(blob: Blob, offset: number, length: number) {
  return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
}

export function downloadFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}
