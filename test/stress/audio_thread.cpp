#include "stress/audio_thread.h"

#include <algorithm>
#include <chrono>
#include <cmath>
#include <cstdio>
#include <cstdlib>
#include <limits>

#include "stress/test_engine.h"

namespace audio {
namespace {

constexpr std::chrono::microseconds kPollInterval(100);
constexpr int64_t kStartTimeNs = 1'000'000'000;

int64_t convertFramesToNs(int64_t frameCount, int sampleRate) {
  return frameCount * 1'000'000'000 / sampleRate;
}

}  // namespace

AudioThread::AudioThread(AudioEngine* engine, const StreamConfig& config)
    : engine_(engine),
      config_(config),
      input_(createNoise(2 * kMaxBlockFrames)),
      output_(2 * kMaxBlockFrames) {
  input_[100] = std::numeric_limits<float>::quiet_NaN();
  input_[301] = std::numeric_limits<float>::infinity();
  if (config.interface == StreamInterface::kDuplex) {
    const AudioDuplexConfig duplexConfig{config.sampleRate, config.inputChannelCount, 96, 192};
    duplex_ = audio_duplex_create(engine, &duplexConfig);
  } else {
    audio_engine_start_stream(engine, config.sampleRate, config.inputChannelCount);
    audio_engine_report_latency(engine, 2 * config.latencyFrames, config.latencyFrames);
  }
  thread_ = std::thread([this] { renderBlocks(); });
}

AudioThread::~AudioThread() {
  isRunning_.store(false, std::memory_order_relaxed);
  thread_.join();
  if (duplex_) {
    audio_duplex_destroy(duplex_);
  } else {
    audio_engine_stop_stream(engine_);
  }
}

void AudioThread::requestFrames(int frameCount) {
  constexpr int kOverlapFrames = 1000;
  requestedFrameCount_.fetch_add(frameCount, std::memory_order_relaxed);
  while (requestedFrameCount_.load(std::memory_order_relaxed) > kOverlapFrames) {
    std::this_thread::sleep_for(kPollInterval);
  }
  if (duplex_) {
    const AudioStreamTimestamp output{0, kStartTimeNs + 10'000'000};
    const AudioStreamTimestamp input{0, kStartTimeNs - 10'000'000};
    audio_duplex_update_timing(duplex_, &output, &input);
  }
}

void AudioThread::renderBlocks() {
  MessageGenerator generator(config_.seed);
  while (isRunning_.load(std::memory_order_relaxed)) {
    if (requestedFrameCount_.load(std::memory_order_relaxed) <= 0) {
      std::this_thread::sleep_for(kPollInterval);
      continue;
    }
    const int maxFrameCount = generator.generateInteger(0, 30) == 0 ? kMaxBlockFrames : 300;
    const int frameCount = generator.generateInteger(1, maxFrameCount);
    processBlock(frameCount);
    if (!std::all_of(output_.begin(), output_.begin() + 2 * frameCount,
                     [](float sample) { return std::abs(sample) <= 1; })) {
      std::fputs("an output sample is not within -1 to 1\n", stderr);
      std::abort();
    }
    frame_ += frameCount;
    requestedFrameCount_.fetch_sub(frameCount, std::memory_order_relaxed);
  }
}

void AudioThread::processBlock(int frameCount) noexcept AUDIO_NONBLOCKING {
  const int64_t timeNs = kStartTimeNs + convertFramesToNs(frame_, config_.sampleRate);
  const int64_t latencyNs = convertFramesToNs(config_.latencyFrames, config_.sampleRate);
  const AudioCycleTiming timing{timeNs, timeNs - latencyNs, latencyNs, 0, config_.sampleRate};
  switch (config_.interface) {
    case StreamInterface::kBlock:
      audio_engine_process_block(engine_, input_.data(), output_.data(), frameCount, timeNs);
      break;
    case StreamInterface::kCycle:
      audio_engine_process_cycle(engine_, input_.data(), output_.data(), frameCount, &timing);
      break;
    case StreamInterface::kDuplex:
      audio_duplex_write_input(duplex_, input_.data(), frameCount);
      audio_duplex_process_block(duplex_, output_.data(), frameCount, frame_, frame_ + frameCount,
                                 timeNs);
      break;
  }
}

}  // namespace audio
