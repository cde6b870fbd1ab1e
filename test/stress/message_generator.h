#pragma once

#include <random>
#include <span>
#include <string>
#include <string_view>
#include <vector>

namespace audio {

// Makes messages from the templates of message_templates.h. A seed gives the same sequence on every
// platform.
class MessageGenerator {
 public:
  explicit MessageGenerator(unsigned seed) : random_(seed) {}

  // One line of JSON.
  std::string fillTemplate(std::string_view messageTemplate);
  std::string generateMessage(std::span<const std::string_view> templates);

  // min to max, inclusive.
  int generateInteger(int min, int max);

  // Adds a choice for <audio>; only the latest few are kept.
  void addAudioId(const std::string& audioId);

  // Takes are "take0" and up, and jobs 0 and up.
  int getTakeCount() const { return takeCount_; }
  int getJobCount() const { return jobCount_; }

 private:
  std::string fillPlaceholder(const std::string& placeholder);
  std::string chooseAlternative(const std::string& alternatives);
  std::string chooseRecentIndex(int count);

  std::mt19937 random_;
  std::vector<std::string> audioIds_{"long", "short"};
  int takeCount_ = 0;
  int jobCount_ = 0;
};

}  // namespace audio
