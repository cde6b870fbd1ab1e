#!/bin/sh
# Usage: test/fuzz/fuzzAudioFiles.sh SECONDS. Needs clang-22. Findings are written to build/fuzz/.
set -eu
cd "$(dirname "$0")/../.."

engine_directory=modules/audio-engine/cpp
output_directory=build/fuzz

npx tsx test/fuzz/writeAudioFileSeeds.ts "$output_directory/audio-files"
clang++-22 -std=c++20 -O1 -g -fsanitize=fuzzer,address,undefined -fno-sanitize-recover=all \
  -I "$engine_directory" "$engine_directory"/files/*.cpp test/fuzz/audio_file_fuzzer.cpp \
  -o "$output_directory/audio_file_fuzzer"
"$output_directory/audio_file_fuzzer" "$output_directory/audio-files" -max_total_time="$1" \
  -max_len=2048 -timeout=10 -rss_limit_mb=1024 -malloc_limit_mb=16 \
  -artifact_prefix="$output_directory/"
