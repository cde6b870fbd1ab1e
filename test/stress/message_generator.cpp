#include "stress/message_generator.h"

#include <algorithm>
#include <sstream>

namespace audio {

std::string MessageGenerator::fillTemplate(std::string_view messageTemplate) {
  std::string message(messageTemplate);
  std::erase_if(message, [](char character) { return character == ' ' || character == '\n'; });
  for (size_t start = message.find('<'); start != std::string::npos; start = message.find('<')) {
    const size_t length = message.find('>', start) - start + 1;
    message.replace(start, length, fillPlaceholder(message.substr(start + 1, length - 2)));
  }
  return message;
}

std::string MessageGenerator::generateMessage(std::span<const std::string_view> templates) {
  return fillTemplate(templates[generateInteger(0, static_cast<int>(templates.size()) - 1)]);
}

int MessageGenerator::generateInteger(int min, int max) {
  return min + static_cast<int>(random_() % static_cast<unsigned>(max - min + 1));
}

void MessageGenerator::addAudioId(const std::string& audioId) {
  constexpr size_t kFileCount = 2;
  constexpr size_t kMaxCount = 5;
  if (audioIds_.size() == kMaxCount) audioIds_.erase(audioIds_.begin() + kFileCount);
  audioIds_.push_back(audioId);
}

std::string MessageGenerator::fillPlaceholder(const std::string& placeholder) {
  if (placeholder == "newTake") return "take" + std::to_string(takeCount_++);
  if (placeholder == "newJob") return std::to_string(jobCount_++);
  if (placeholder == "take") return "take" + chooseRecentIndex(takeCount_);
  if (placeholder == "job") return chooseRecentIndex(jobCount_);
  if (placeholder == "audio") {
    return audioIds_[generateInteger(0, static_cast<int>(audioIds_.size()) - 1)];
  }
  if (const size_t index = placeholder.find(".."); index != std::string::npos) {
    const double min = std::stod(placeholder.substr(0, index));
    const double max = std::stod(placeholder.substr(index + 2));
    // The overshoot makes each end of the range a frequent result.
    const double fraction = std::clamp(generateInteger(-100, 1100), 0, 1000) / 1000.0;
    return std::to_string(min + (max - min) * fraction);
  }
  if (const size_t index = placeholder.find(':'); index != std::string::npos) {
    return std::to_string(
        generateInteger(std::stoi(placeholder), std::stoi(placeholder.substr(index + 1))));
  }
  return chooseAlternative(placeholder);
}

std::string MessageGenerator::chooseAlternative(const std::string& alternatives) {
  const int index = generateInteger(0, static_cast<int>(std::ranges::count(alternatives, '|')));
  std::istringstream stream(alternatives);
  std::string alternative;
  for (int count = 0; count <= index; ++count) std::getline(stream, alternative, '|');
  return alternative;
}

std::string MessageGenerator::chooseRecentIndex(int count) {
  return std::to_string(std::max(count - generateInteger(1, 3), 0));
}

}  // namespace audio
