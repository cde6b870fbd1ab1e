// Usage: compare_render write|compare FILE
//
// Renders a fixed random performance, and writes its samples to FILE or compares them with FILE.
// Two processors may differ by rounding, for example through fused multiply-add.
#include <algorithm>
#include <cmath>
#include <iostream>
#include <stdexcept>

#include "files/audio_file_reader.h"
#include "files/wav_writer.h"
#include "stress/message_templates.h"
#include "stress/test_engine.h"

namespace audio {
namespace {

constexpr int kSampleRate = 48000;
constexpr int kMessageCount = 1000;
constexpr int kFramesPerMessage = 1000;
constexpr float kTolerance = 1e-4f;  // -80 dB.

// Returns interleaved stereo.
std::vector<float> renderPerformance() {
  MessageGenerator generator(1);
  const TestEngine engine;
  audio_engine_start_stream(engine.getHandle(), kSampleRate, 2);
  engine.loadFiles(generator);
  audio_engine_wait_until_idle(engine.getHandle());

  const std::vector<float> input = createNoise(2 * kFramesPerMessage);
  std::vector<float> output(kMessageCount * input.size());
  for (size_t index = 0; index < output.size(); index += input.size()) {
    engine.sendMessage(generator.generateMessage(kPlaybackTemplates));
    audio_engine_process_block(engine.getHandle(), input.data(), &output[index], kFramesPerMessage,
                               0);
  }
  return output;
}

void writeSamples(const std::vector<float>& samples, const std::string& path) {
  WavWriter writer(path, {kSampleRate, 2, WavSampleFormat::kFloat32});
  writer.appendInterleavedFrames(samples);
  writer.finishFile();
}

void compareSamples(const std::vector<float>& samples, const std::string& path) {
  std::vector<float> left(samples.size() / 2);
  std::vector<float> right(left.size());
  AudioFileReader(path).readFrames(0, left, right);
  float peak = 0;
  float maxDifference = 0;
  for (size_t index = 0; index < samples.size(); ++index) {
    const float expected = (index % 2 == 0 ? left : right)[index / 2];
    const float difference = std::abs(samples[index] - expected);
    if (std::isnan(difference) || difference > kTolerance) {
      throw std::runtime_error("frame " + std::to_string(index / 2) + " differs by " +
                               std::to_string(difference));
    }
    peak = std::max(peak, std::abs(expected));
    maxDifference = std::max(maxDifference, difference);
  }
  if (peak == 0) throw std::runtime_error("the render is silent");
  std::cout << "peak " << peak << ", largest difference " << maxDifference << '\n';
}

}  // namespace
}  // namespace audio

int main(int argumentCount, char** arguments) try {
  const std::string mode = argumentCount == 3 ? arguments[1] : "";
  if (mode == "write") {
    audio::writeSamples(audio::renderPerformance(), arguments[2]);
  } else if (mode == "compare") {
    audio::compareSamples(audio::renderPerformance(), arguments[2]);
  } else {
    throw std::invalid_argument("usage: compare_render write|compare FILE");
  }
} catch (const std::exception& error) {
  std::cerr << error.what() << '\n';
  return 1;
}
