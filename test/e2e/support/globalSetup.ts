import { servePreviewBuild } from '@forcella/dev/preview/servePreviewBuild';

export default async function startPreview({ provide }) {
  const { previewUrl, serverUrl, close } = await servePreviewBuild();
  provide('previewUrl', previewUrl);
  provide('serverUrl', serverUrl);
  return close;
}
