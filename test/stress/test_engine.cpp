#include "stress/test_engine.h"

#include <unistd.h>

#include <cstdint>
#include <system_error>

#include "files/wav_writer.h"

namespace audio {
namespace {

void writeNoiseFile(const std::string& path, int sampleRate, int channelCount, size_t frameCount) {
  WavWriter writer(path, {sampleRate, channelCount, WavSampleFormat::kFloat32});
  writer.appendInterleavedFrames(createNoise(frameCount * channelCount));
  writer.finishFile();
}

}  // namespace

std::vector<float> createNoise(size_t sampleCount) {
  MessageGenerator generator(1);
  std::vector<float> samples(sampleCount);
  for (float& sample : samples) {
    sample = static_cast<float>(generator.generateInteger(-1024, 1024)) / 4096;
  }
  return samples;
}

std::vector<JsonReader> parseEvents(const std::string& json) {
  return JsonReader::parseObject(R"({"events":)" + json + "}").getObjects("events", SIZE_MAX);
}

TestEngine::TestEngine()
    : directory_(std::filesystem::temp_directory_path() /
                 ("audio-engine-" + std::to_string(getpid()))),
      handle_(audio_engine_create(directory_.c_str(), directory_.c_str())) {
  std::filesystem::create_directories(directory_);
  writeNoiseFile(directory_ / "long.wav", 44100, 2, 22050);
  writeNoiseFile(directory_ / "short.wav", 48000, 1, 700);
}

TestEngine::~TestEngine() {
  audio_engine_destroy(handle_);
  std::error_code ignoredError;
  std::filesystem::remove_all(directory_, ignoredError);
}

void TestEngine::sendMessage(const std::string& json) const {
  audio_engine_send_command(handle_, json.c_str());
}

std::vector<JsonReader> TestEngine::pollEvents() const {
  return parseEvents(audio_engine_poll_events(handle_));
}

void TestEngine::loadFiles(MessageGenerator& generator) const {
  sendMessage(generator.fillTemplate(
      R"({"type":"loadAudio","jobId":<newJob>,"audioId":"long","path":"cache/long.wav"})"));
  sendMessage(generator.fillTemplate(
      R"({"type":"loadAudio","jobId":<newJob>,"audioId":"short","path":"cache/short.wav"})"));
}

}  // namespace audio
