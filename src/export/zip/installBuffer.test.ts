// Node defines Buffer and Hermes does not, so this test removes it before the modules load.
test('streams a file into a zip in a runtime without a global Buffer', async () => {
  const nodeBuffer = globalThis.Buffer;
  const content = new Uint8Array(40_000).fill(7);
  const chunks = [];
  const fileSystem = {
    openReader: async () => ({
      readBytes: async (offset, count) => content.subarray(offset, offset + count),
      close: async () => {},
    }),
    openWriter: async () => ({
      appendBytes: async (bytes) => chunks.push(bytes),
      close: async () => {},
    }),
  };
  const services = { fileSystem, waitForIdle: async () => {} };
  const task = { services, signal: new AbortController().signal, onProgress() {} };
  jest.doMock('jszip', () => jest.requireActual('jszip/dist/jszip.min.js'));

  globalThis.Buffer = undefined;
  const { writeZip } = jest.requireActual('./writeZip');
  const files = [{ name: 'a.wav', path: 'cache/a.wav', byteCount: content.length }];
  await writeZip(task, 'cache/a.zip', { documents: {}, files });

  const { unzipSync } = jest.requireActual('fflate');
  expect(Uint8Array.from(unzipSync(nodeBuffer.concat(chunks))['a.wav'])).toEqual(content);
});
