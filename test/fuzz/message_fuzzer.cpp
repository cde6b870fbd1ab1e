// libFuzzer target for the message parsers. Each line of the input is a message. It must either
// throw an EngineError that makes a valid event, or be a command after which a playing graph
// renders samples within full scale. Jobs and takes are parsed but not run, so no file is touched.
#include <algorithm>
#include <array>
#include <cmath>
#include <cstdlib>
#include <sstream>

#include "engine/engine_error.h"
#include "engine/message_registry.h"
#include "graph/graph.h"
#include "stress/test_engine.h"

namespace audio {
namespace {

constexpr int kFramesPerMessage = 200;

class FuzzedEngine {
 public:
  FuzzedEngine() {
    storeNoise("long", 2, 22050);
    storeNoise("short", 1, 700);
  }

  void runMessages(const std::string& text) {
    const auto graph = std::make_unique<Graph>(GraphMode::kOffline, services_.events);
    graph->startStream(kDefaultSampleRate, 0);
    graph->getTransport().play();
    std::istringstream lines(text);
    for (std::string line; std::getline(lines, line);) {
      try {
        runMessage(JsonReader::parseObject(line), *graph);
      } catch (const EngineError& error) {
        services_.events.postError(error);
      }
    }
    parseEvents(services_.events.takeEvents());
    services_.releasePool.takeUnusedObjects();
  }

 private:
  void storeNoise(const std::string& audioId, int channelCount, int frameCount) {
    const auto audio = std::make_shared<AudioBuffer>(kDefaultSampleRate, channelCount, frameCount);
    std::ranges::copy(createNoise(frameCount), audio->getChannel(0).begin());
    services_.audioLibrary.storeAudio(audioId, audio);
  }

  void runMessage(const JsonReader& message, Graph& graph) {
    if (message.hasField("jobId")) {
      registry_.getJobParser(message)(message, services_);
      return;
    }
    const bool isBatch = message.getString("type") == "batch";
    for (const JsonReader& reader :
         isBatch ? message.getObjects("commands", kMaxPendingCommandCount) : std::vector{message}) {
      const Command command = registry_.getCommandDefinition(reader).parse(reader, services_);
      if (!command.commit) command.apply(graph);
    }
    std::array<float, 2 * kFramesPerMessage> output{};
    graph.processBlock(nullptr, output.data(), kFramesPerMessage, 0);
    Snapshot snapshot{};
    graph.writeSnapshot(snapshot);
    if (!std::ranges::all_of(output, [](float sample) { return std::abs(sample) <= 1; })) {
      std::abort();
    }
  }

  EngineServices services_{PathResolver("/documents", "/cache")};
  const MessageRegistry registry_;
};

}  // namespace
}  // namespace audio

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* bytes, size_t byteCount) {
  static audio::FuzzedEngine engine;
  engine.runMessages(std::string(bytes, bytes + byteCount));
  return 0;
}
