import type { SeekableFile } from '@forcella/mobile/src/services/files/fileService';

export function createSeekableFile(file: File): SeekableFile {
  return {
    sizeBytes: file.size,
    readRange: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

export function downloadFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}
