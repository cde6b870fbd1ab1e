import koffi from 'koffi';

import type { AudioEngineBinding } from '../../modules/audio-engine/src';
import type { StreamControl } from '../stand-ins/simulatedDevice';
import { ENGINE_LIBRARY_PATH } from './buildEngine';

export type DataDirectories = { documents: string; cache: string };

/** The engine's C header, bound to one engine instance. */
export type NativeEngine = Pick<AudioEngineBinding, 'sendCommand' | 'pollEvents' | 'readSnapshot'> &
  StreamControl & {
    /** `input` is interleaved with the stream's channel count; `output` is interleaved stereo. */
    processBlock(input: Float32Array | null, output: Float32Array, timestampNs: number): void;
    waitUntilIdle(): void;
    destroy(): void;
    /** The `AudioEngine*`, for the functions of `audio_device.h`. */
    getHandle(): unknown;
  };

const library = koffi.load(ENGINE_LIBRARY_PATH);

const functions = {
  create: library.func('void* audio_engine_create(const char*, const char*)'),
  destroy: library.func('void audio_engine_destroy(void*)'),
  sendCommand: library.func('void audio_engine_send_command(void*, const char*)'),
  pollEvents: library.func('const char* audio_engine_poll_events(void*)'),
  readSnapshot: library.func('void audio_engine_read_snapshot(void*, double*, int32_t)'),
  waitUntilIdle: library.func('void audio_engine_wait_until_idle(void*)'),
  startStream: library.func('void audio_engine_start_stream(void*, int32_t, int32_t)'),
  stopStream: library.func('void audio_engine_stop_stream(void*)'),
  reportLatency: library.func('void audio_engine_report_latency(void*, int32_t, int32_t)'),
  processBlock: library.func(
    'void audio_engine_process_block(void*, const float*, float*, int32_t, int64_t)',
  ),
};

/** The library must be built; see `buildEngine`. */
export function createNativeEngine(directories: DataDirectories): NativeEngine {
  let handle: unknown = functions.create(directories.documents, directories.cache);

  function getHandle(): unknown {
    if (!handle) throw new Error('The native engine was destroyed or could not be created');
    return handle;
  }

  return {
    getHandle,
    sendCommand: (json) => functions.sendCommand(getHandle(), json),
    pollEvents: () => functions.pollEvents(getHandle()),
    readSnapshot: (values) => functions.readSnapshot(getHandle(), values, values.length),
    waitUntilIdle: () => functions.waitUntilIdle(getHandle()),
    startStream({ sampleRate, inputChannelCount, roundTripFrames, outputLatencyFrames }) {
      functions.startStream(getHandle(), sampleRate, inputChannelCount);
      functions.reportLatency(getHandle(), roundTripFrames, outputLatencyFrames);
    },
    stopStream: () => functions.stopStream(getHandle()),
    processBlock: (input, output, timestampNs) =>
      functions.processBlock(getHandle(), input, output, output.length / 2, timestampNs),
    destroy() {
      functions.stopStream(getHandle());
      functions.destroy(getHandle());
      handle = null;
    },
  };
}
