import koffi from 'koffi';

import { ENGINE_LIBRARY_PATH } from '../../dev/engine/buildEngine';
import { SnapshotIndex } from '../../modules/audio-engine/src';

const library = koffi.load(ENGINE_LIBRARY_PATH);
const defineStructPointer = (members) => koffi.pointer(koffi.struct(members));

const midiMessage = defineStructPointer({
  timestampNs: 'int64_t',
  bytes: koffi.array('uint8_t', 3, 'Array'),
  byteCount: 'uint8_t',
});
const cycleTiming = defineStructPointer({
  outputTimeNs: 'int64_t',
  inputTimeNs: 'int64_t',
  outputLatencyNs: 'int64_t',
  inputLatencyNs: 'int64_t',
  sampleRate: 'int32_t',
});
const duplexConfig = defineStructPointer({
  sampleRate: 'int32_t',
  inputChannelCount: 'int32_t',
  inputBurstFrames: 'int32_t',
  outputBufferFrames: 'int32_t',
});
const streamTimestamp = defineStructPointer({ framePosition: 'int64_t', timeNs: 'int64_t' });
const pcmFormat = defineStructPointer({
  sampleRate: 'int32_t',
  channelCount: 'int32_t',
  isFloat: 'bool',
});

const popMidiMessage = library.func('audio_engine_pop_midi_message', 'bool', [
  'void*',
  koffi.out(midiMessage),
]);

/** The functions of `audio_device.h`, which only the phones' native code calls. */
export const nativeDevice = {
  processCycle: library.func('audio_engine_process_cycle', 'void', [
    'void*',
    'const float*',
    'float*',
    'int32_t',
    cycleTiming,
  ]),
  createDuplex: library.func('audio_duplex_create', 'void*', ['void*', duplexConfig]),
  destroyDuplex: library.func('void audio_duplex_destroy(void*)'),
  writeDuplexInput: library.func('void audio_duplex_write_input(void*, const float*, int32_t)'),
  processDuplexBlock: library.func(
    'void audio_duplex_process_block(void*, float*, int32_t, int64_t, int64_t, int64_t)',
  ),
  updateDuplexTiming: library.func('audio_duplex_update_timing', 'void', [
    'void*',
    streamTimestamp,
    streamTimestamp,
  ]),
  createDecodedFile: library.func(
    'void* audio_decoded_file_create(const char*, double, int32_t, int32_t)',
  ),
  appendDecodedFile: library.func('audio_decoded_file_append', 'bool', [
    'void*',
    'const void*',
    'int32_t',
    pcmFormat,
  ]),
  closeDecodedFile: library.func('int32_t audio_decoded_file_close(void*)'),
};

const MIDI_TYPES = {
  0xf2: 'songPosition',
  0xf8: 'clock',
  0xfa: 'start',
  0xfb: 'continue',
  0xfc: 'stop',
};

/** Removes the queued messages. A song position has its `sixteenthIndex`. */
export function readMidiMessages(nativeEngine) {
  const messages = [];
  for (let message = {}; popMidiMessage(nativeEngine.getHandle(), message); message = {}) {
    const [status, lowBits, highBits] = message.bytes;
    messages.push({
      type: MIDI_TYPES[status],
      timestampNs: Number(message.timestampNs),
      ...(message.byteCount === 3 && { sixteenthIndex: 128 * highBits + lowBits }),
    });
  }
  return messages;
}

export const convertFramesToNs = (frames) => Math.round((frames * 1e9) / 48_000);

export function getReportedFrames(engine) {
  return Math.round(engine.readSnapshot()[SnapshotIndex.reportedRoundTripSeconds] * 48_000);
}
