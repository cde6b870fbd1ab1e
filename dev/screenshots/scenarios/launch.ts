import { getButton } from '../../browser/previewPage';
import type { Scenario } from '../scenario';

const SPINNER_FADE_IN_MS = 1500;

/** Runs in the page before the app, and changes the services as soon as they exist. */
function makeDatabaseFail(): void {
  Object.defineProperty(globalThis, 'preview', {
    configurable: true,
    set(handles: typeof preview) {
      Object.defineProperty(globalThis, 'preview', { value: handles });
      handles.session.services.createDatabaseAdapter = () => {
        throw new Error('sqlite error 11 (database disk image is malformed)');
      };
    },
  });
}

const captureLaunch: Scenario = async (page, capture) => {
  await page.addInitScript(makeDatabaseFail);
  await page.reload();
  await getButton(page, 'TRY AGAIN').waitFor();
  await capture('launch-database-failure');

  // The name of a file in the schema versions directory is a version that opened the database.
  await page.evaluate(() => {
    const { fileSystem } = preview.session.services;
    fileSystem.listDirectory = async () => [{ name: '99', isDirectory: false }];
  });
  await getButton(page, 'TRY AGAIN').click();
  await page.getByText(/newer version/).waitFor();
  await capture('launch-newer-database');

  await page.evaluate(() => {
    preview.session.library.loadLibrary = () => new Promise(() => {});
  });
  await getButton(page, 'TRY AGAIN').click();
  await page.getByRole('progressbar').waitFor();
  await page.waitForTimeout(SPINNER_FADE_IN_MS);
  await capture('launch');
};

export default captureLaunch;
