import { launchBrowser, openPreviewPage } from '../../dev/browser/previewPage';
import { addCleanup } from './cleanup';

/** Opens the preview that the browser suite started, in a new profile that closes after the test. */
export async function openApp(options) {
  const browser = await launchBrowser();
  addCleanup(() => browser.close());
  return openPreviewPage(browser, process.env.PREVIEW_URL, options);
}
