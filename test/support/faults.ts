const FILE_WRITE_METHODS = ['createDirectory', 'copyFile', 'deletePath'];

/**
 * Makes the app's file and database writes fail. Pass `wrapServices` to a session harness.
 * `shouldFail(name)` is called before each write, and every write is appended to `writeNames`.
 */
export function createFaults() {
  const faults = { shouldFail: () => false, writeNames: [], wrapServices };

  function checkWrite(name) {
    faults.writeNames.push(name);
    if (faults.shouldFail(name)) throw new Error(`ENOSPC: no space left on device, ${name}`);
  }

  function guardWrite(name, write) {
    return async (...parameters) => {
      checkWrite(name);
      return write(...parameters);
    };
  }

  function wrapFileSystem(fileSystem) {
    const methods = FILE_WRITE_METHODS.map((name) => [name, guardWrite(name, fileSystem[name])]);
    return {
      ...fileSystem,
      ...Object.fromEntries(methods),
      openWriter: guardWrite('openWriter', async (path) => {
        const writer = await fileSystem.openWriter(path);
        return {
          appendBytes: guardWrite('appendBytes', writer.appendBytes),
          close: async () => writer.close().then(() => checkWrite('close')),
        };
      }),
    };
  }

  /** The failure is a constraint violation at the end of the batch, so SQLite has to roll back. */
  function wrapAdapter(adapter) {
    const runBatch = adapter.batch.bind(adapter);
    const conflict = ['create', 'pad_patterns', { id: 'conflict' }];
    adapter.batch = (operations, callback) => {
      faults.writeNames.push('batch');
      const isFailing = faults.shouldFail('batch');
      runBatch(isFailing ? [...operations, conflict, conflict] : operations, callback);
    };
    return adapter;
  }

  function wrapServices(services) {
    return {
      ...services,
      fileSystem: wrapFileSystem(services.fileSystem),
      createDatabaseAdapter: (options) => wrapAdapter(services.createDatabaseAdapter(options)),
    };
  }

  return faults;
}
