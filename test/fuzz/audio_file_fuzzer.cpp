// libFuzzer target for the WAV and AIFF reader. Any input must either throw EngineError from the
// constructor, or read completely as bounded samples.
#include <unistd.h>

#include <algorithm>
#include <cmath>
#include <cstdio>
#include <cstdlib>
#include <filesystem>
#include <optional>
#include <string>
#include <vector>

#include "engine/engine_error.h"
#include "files/audio_file_reader.h"
#include "files/sample_decoder.h"

namespace {

// Frames are also read from before the start and after the end.
constexpr int64_t kMarginFrameCount = 3;

class TemporaryFile {
 public:
  TemporaryFile() = default;
  TemporaryFile(const TemporaryFile&) = delete;
  TemporaryFile& operator=(const TemporaryFile&) = delete;
  ~TemporaryFile() { std::remove(path_.c_str()); }

  const std::string& replaceContent(std::span<const uint8_t> bytes) {
    file_.writeBytes(0, bytes);
    file_.truncateTo(std::ssize(bytes));
    return path_;
  }

 private:
  std::string path_ =
      std::filesystem::temp_directory_path() / ("audio-file-fuzzer-" + std::to_string(getpid()));
  audio::File file_{path_, audio::File::Mode::kCreate};
};

// False for NaN. A downmix may exceed the limit by rounding.
bool isBounded(float sample) { return std::abs(sample) <= 1.001f * audio::kMaxDecodedSample; }

bool isAscii(const std::string& message) {
  return std::ranges::all_of(message, [](char byte) { return byte >= ' ' && byte <= '~'; });
}

}  // namespace

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* bytes, size_t byteCount) {
  static TemporaryFile file;
  const std::string& path = file.replaceContent({bytes, byteCount});

  std::optional<audio::AudioFileReader> reader;
  try {
    reader.emplace(path);
  } catch (const audio::EngineError& error) {
    // The message becomes part of a JSON event, and the file is intact as far as the disk knows.
    if (!isAscii(error.what()) || error.getCode() == audio::ErrorCode::kIoError) std::abort();
    return 0;
  }
  if (reader->getFrameCount() < 1 || reader->getFrameCount() > static_cast<int64_t>(byteCount)) {
    std::abort();
  }
  std::vector<float> left(reader->getFrameCount() + 2 * kMarginFrameCount);
  std::vector<float> right(left.size());
  reader->readFrames(-kMarginFrameCount, left, right);
  if (!std::ranges::all_of(left, isBounded) || !std::ranges::all_of(right, isBounded)) std::abort();
  return 0;
}
