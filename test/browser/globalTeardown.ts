export default async function stopPreview() {
  await globalThis.previewProcess.stop();
}
