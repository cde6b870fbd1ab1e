// Usage: write_message_seeds OUTPUT_DIRECTORY
//
// Writes the inputs from which message_fuzzer starts: each message alone, and short performances.
#include <filesystem>
#include <fstream>
#include <iostream>
#include <stdexcept>

#include "stress/message_generator.h"
#include "stress/message_templates.h"

int main(int argumentCount, char** arguments) try {
  if (argumentCount != 2) {
    throw std::invalid_argument("usage: write_message_seeds OUTPUT_DIRECTORY");
  }
  const std::filesystem::path outputDirectory = arguments[1];
  std::filesystem::create_directories(outputDirectory);
  int fileCount = 0;
  const auto writeSeed = [&](const std::string& text) {
    std::ofstream(outputDirectory / ("seed-" + std::to_string(fileCount++))) << text;
  };

  audio::MessageGenerator generator(1);
  for (const std::string_view messageTemplate : audio::kBackgroundTemplates) {
    writeSeed(generator.fillTemplate(messageTemplate));
  }
  for (const std::string_view messageTemplate : audio::kPlaybackTemplates) {
    std::string lines = generator.fillTemplate(messageTemplate);
    writeSeed(lines);
    for (int index = 0; index < 6; ++index) {
      lines.append("\n").append(generator.generateMessage(audio::kPlaybackTemplates));
    }
    writeSeed(lines);
  }
} catch (const std::exception& error) {
  std::cerr << error.what() << '\n';
  return 1;
}
