import { getRms } from '../../test/support/signals';
import { runWithFileEngine } from './fileEngine';
import { measureRendering, startReferenceMix } from './referenceMix';

test.each(['loopsGainDb', 'samplerGainDb', 'clickGainDb'])(
  'still sounds after ten seconds with every group but %s muted',
  async (audibleParam) => {
    const output = new Float32Array(2 * 6000);

    await runWithFileEngine(async (fileEngine) => {
      await startReferenceMix(fileEngine);
      for (const param of ['loopsGainDb', 'samplerGainDb', 'clickGainDb']) {
        if (param !== audibleParam) fileEngine.engine.setParam({ param, value: -60 });
      }
      measureRendering(fileEngine, 10);
      fileEngine.nativeEngine.processBlock(null, output, 0);
    });

    expect(getRms(output)).toBeGreaterThan(0.05);
  },
);
