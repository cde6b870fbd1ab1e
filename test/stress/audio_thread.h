#pragma once

#include <atomic>
#include <cstdint>
#include <thread>
#include <vector>

#include "engine/realtime.h"
#include "include/audio_device.h"

namespace audio {

// The three ways in which a stream drives the engine.
enum class StreamInterface { kBlock, kCycle, kDuplex };

struct StreamConfig {
  StreamInterface interface;
  int sampleRate;
  int inputChannelCount;
  int latencyFrames;
  unsigned seed;
};

// A running stream: a thread that renders the requested frames in blocks of random size, from an
// input of noise with a few invalid samples. It aborts when an output sample exceeds full scale.
class AudioThread {
 public:
  AudioThread(AudioEngine* engine, const StreamConfig& config);
  AudioThread(const AudioThread&) = delete;
  AudioThread& operator=(const AudioThread&) = delete;
  ~AudioThread();

  // Returns while the last of the frames are still being rendered, so that the next call races
  // them.
  void requestFrames(int frameCount);

 private:
  static constexpr int kMaxBlockFrames = 4096;

  void renderBlocks();
  void processBlock(int frameCount) noexcept AUDIO_NONBLOCKING;

  AudioEngine* engine_;
  StreamConfig config_;
  AudioDuplex* duplex_ = nullptr;
  std::vector<float> input_;
  std::vector<float> output_;
  int64_t frame_ = 0;
  // Both are accessed with relaxed order, which hides no race of the engine from ThreadSanitizer.
  std::atomic<int> requestedFrameCount_ = 0;
  std::atomic<bool> isRunning_ = true;
  std::thread thread_;
};

}  // namespace audio
