import { screen } from '@testing-library/react-native';

import { getButton, renderApp } from '../../test/support/appHarness';

function renderAppWithLockedDatabase() {
  const database = { isLocked: true };
  const wrapServices = (services) => ({
    ...services,
    createDatabaseAdapter(options) {
      if (database.isLocked) throw new Error('database is locked');
      return services.createDatabaseAdapter(options);
    },
  });
  return renderApp({ wrapServices }).then((app) => ({ app, database }));
}

test('a database that does not open shows the cause', async () => {
  await renderAppWithLockedDatabase();

  expect(screen.getByText(/database is locked/)).toBeOnTheScreen();
});

test('TRY AGAIN opens the instrument once the database opens', async () => {
  const { app, database } = await renderAppWithLockedDatabase();
  database.isLocked = false;

  await app.pressControl('TRY AGAIN');
  await app.waitUntilIdle();

  expect(getButton('Play')).toBeOnTheScreen();
});
