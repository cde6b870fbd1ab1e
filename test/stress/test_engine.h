#pragma once

#include <filesystem>
#include <string>
#include <vector>

#include "include/audio_engine.h"
#include "json/json_reader.h"
#include "stress/message_generator.h"

namespace audio {

// Noise from -0.25 to 0.25, the same on every platform.
std::vector<float> createNoise(size_t sampleCount);

// Throws unless json, the result of a poll, is an array of objects.
std::vector<JsonReader> parseEvents(const std::string& json);

// An engine in a temporary directory that holds cache/long.wav and cache/short.wav.
class TestEngine {
 public:
  TestEngine();
  TestEngine(const TestEngine&) = delete;
  TestEngine& operator=(const TestEngine&) = delete;
  ~TestEngine();

  AudioEngine* getHandle() const { return handle_; }
  void sendMessage(const std::string& json) const;
  std::vector<JsonReader> pollEvents() const;

  // Starts the jobs that load the two files as "long" and "short".
  void loadFiles(MessageGenerator& generator) const;

 private:
  std::filesystem::path directory_;
  AudioEngine* handle_;
};

}  // namespace audio
