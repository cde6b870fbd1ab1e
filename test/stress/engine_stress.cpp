// Usage: engine_stress SEED STEP_COUNT
//
// Sends random messages while an audio thread renders, with stream restarts and project switches.
// Fails unless every take and every job ends exactly once and every message is understood.
#include <iostream>
#include <map>
#include <memory>
#include <stdexcept>

#include "engine/constants.h"
#include "engine/snapshot.h"
#include "stress/audio_thread.h"
#include "stress/message_templates.h"
#include "stress/test_engine.h"

namespace audio {
namespace {

std::string getTakeId(int takeIndex) { return "take" + std::to_string(takeIndex); }

class StressRun {
 public:
  explicit StressRun(unsigned seed) : generator_(seed) { restartStream(); }

  void runStep() {
    const int percentile = generator_.generateInteger(0, 99);
    if (percentile == 0) {
      restartStream();
    } else if (percentile == 1) {
      switchProject();
    } else if (percentile < 7) {
      audio_engine_wait_until_idle(engine_.getHandle());
    } else if (percentile < 62) {
      engine_.sendMessage(generator_.generateMessage(kPlaybackTemplates));
    } else {
      engine_.sendMessage(generator_.generateMessage(kBackgroundTemplates));
    }
    audioThread_->requestFrames(generator_.generateInteger(0, 4000));
    if (generator_.generateInteger(0, 2) == 0) pollEngine();
  }

  void finishRun() {
    audioThread_.reset();
    engine_.sendMessage(R"({"type":"stop"})");
    for (int index = 0; index < generator_.getTakeCount(); ++index) {
      engine_.sendMessage(R"({"type":"endTake","takeId":")" + getTakeId(index) + R"("})");
    }
    for (int jobId = 0; jobId < generator_.getJobCount(); ++jobId) {
      engine_.sendMessage(R"({"type":"cancelJob","jobId":)" + std::to_string(jobId) + "}");
    }
    audio_engine_wait_until_idle(engine_.getHandle());
    pollEngine();

    for (int index = 0; index < generator_.getTakeCount(); ++index) verifyEnded(getTakeId(index));
    for (int jobId = 0; jobId < generator_.getJobCount(); ++jobId) {
      verifyEnded("job" + std::to_string(jobId));
    }
    for (const auto& [type, count] : eventCounts_) std::cout << type << ' ' << count << "; ";
    std::cout << '\n';
  }

 private:
  void restartStream() {
    audioThread_.reset();
    engine_.sendMessage(generator_.generateMessage(kPlaybackTemplates));
    const StreamConfig config{
        .interface = static_cast<StreamInterface>(generator_.generateInteger(0, 2)),
        .sampleRate = generator_.generateInteger(0, 3) == 0 ? 44100 : 48000,
        .inputChannelCount = generator_.generateInteger(0, 2),
        .latencyFrames = generator_.generateInteger(0, 3000),
        .seed = static_cast<unsigned>(generator_.generateInteger(0, 1000))};
    audioThread_ = std::make_unique<AudioThread>(engine_.getHandle(), config);
    engine_.loadFiles(generator_);
  }

  // Stops, lets go of all audio and loads it again, as the app does for another project.
  void switchProject() {
    std::string batch = R"({"type":"batch","commands":[{"type":"stop"})";
    for (int index = 0; index < kTrackCount; ++index) {
      batch += R"(,{"type":"setLoop","loop":null,"trackIndex":)" + std::to_string(index) + "}";
    }
    for (int index = 0; index < kPadCount; ++index) {
      batch += R"(,{"type":"setPad","sound":null,"padIndex":)" + std::to_string(index) + "}";
    }
    engine_.sendMessage(batch + R"(,{"type":"unloadAudio","audioId":"long"},
                                    {"type":"unloadAudio","audioId":"short"}]})");
    engine_.loadFiles(generator_);
  }

  void pollEngine() {
    Snapshot snapshot{};
    audio_engine_read_snapshot(engine_.getHandle(), snapshot.data(), snapshot.size());
    AudioMidiMessage midiMessage{};
    while (audio_engine_pop_midi_message(engine_.getHandle(), &midiMessage)) ++eventCounts_["midi"];
    for (const JsonReader& event : engine_.pollEvents()) handleEvent(event);
  }

  void handleEvent(const JsonReader& event) {
    const std::string type = event.getString("type");
    ++eventCounts_[type];
    if (event.hasField("code") && event.getString("code") == "invalidCommand") {
      throw std::runtime_error("a message was refused: " + event.getString("message"));
    }
    if (type == "takeFinished") adoptTake(event.getObject("take"));
    if (type == "takeCancelled") ++endCounts_[event.getString("takeId")];
    if (type == "jobFinished" || type == "jobFailed") {
      ++endCounts_["job" + std::to_string(event.getInteger("jobId", 0, generator_.getJobCount()))];
    }
  }

  void adoptTake(const JsonReader& take) {
    const std::string takeId = take.getString("takeId");
    const std::string kind = take.getString("kind");
    ++endCounts_[takeId];
    if (kind != "overdub") generator_.addAudioId(takeId);
    if (kind == "sample") return;
    engine_.sendMessage(generator_.fillTemplate(
        R"({"type":"setLoop","trackIndex":)" + std::to_string(take.getInteger("trackIndex", 0, 3)) +
        R"(,"loop":{"audioId":")" + (kind == "loop" ? takeId : "mix") +
        R"(","bpm":120,"startSeconds":0,"anchorTick":0,"periodTicks":<360..2000>}})"));
  }

  void verifyEnded(const std::string& id) {
    if (endCounts_[id] != 1) {
      throw std::runtime_error(id + " ended " + std::to_string(endCounts_[id]) + " times");
    }
  }

  MessageGenerator generator_;
  TestEngine engine_;
  std::unique_ptr<AudioThread> audioThread_;
  std::map<std::string, int> endCounts_;
  std::map<std::string, int> eventCounts_;
};

}  // namespace
}  // namespace audio

int main(int argumentCount, char** arguments) try {
  if (argumentCount != 3) throw std::invalid_argument("usage: engine_stress SEED STEP_COUNT");
  audio::StressRun run(std::stoi(arguments[1]));
  for (int stepCount = std::stoi(arguments[2]); stepCount > 0; --stepCount) run.runStep();
  run.finishRun();
} catch (const std::exception& error) {
  std::cerr << error.what() << '\n';
  return 1;
}
