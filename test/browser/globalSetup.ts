import { startPreviewProcess } from '../../dev/browser/previewProcess';

export default async function startPreview() {
  globalThis.previewProcess = await startPreviewProcess();
  process.env.PREVIEW_URL = globalThis.previewProcess.url;
}
