#!/usr/bin/env bash
# `npm run check:engine [-- CHECK...]`, where CHECK is address, thread, realtime, fuzz or arm.
# docs/testing.md describes the checks and the variables below.
set -euo pipefail
cd "$(dirname "$0")/../.."

: "${STRESS_SEED:=1}" "${STRESS_STEPS:=2000}" "${FUZZ_SECONDS:=20}"
BUILD_DIRECTORY=build/check

# Arguments: the name of the build, the compiler, its flags, and further CMake options.
build_programs() {
  cmake -S test -B "$BUILD_DIRECTORY/$1" --log-level=WARNING \
    -DCMAKE_CXX_COMPILER="$2" -DCMAKE_CXX_FLAGS="$3" "${@:4}"
  cmake --build "$BUILD_DIRECTORY/$1" --parallel "$(nproc)" >"$BUILD_DIRECTORY/$1.log" ||
    { cat "$BUILD_DIRECTORY/$1.log"; exit 1; }
}

# Arguments: the name of the build, the sanitizers, and further CMake options.
build_sanitized() {
  build_programs "$1" clang++-22 \
    "-O1 -gline-tables-only -D_GLIBCXX_ASSERTIONS -fsanitize=$2 -fno-sanitize-recover=all" "${@:3}"
}

build_address() {
  build_sanitized address address,undefined,fuzzer-no-link -DBUILD_FUZZERS=ON
}

# Arguments: the name of the build, and the emulator if it needs one.
run_stress() {
  "${@:2}" "$BUILD_DIRECTORY/$1/engine_stress" "$STRESS_SEED" "$STRESS_STEPS"
}

# Arguments: the name of the fuzzer, and further options.
# Inputs that add coverage stay in the corpus directory; a failing one is written beside it.
run_fuzzer() {
  "$BUILD_DIRECTORY/address/$1" "$BUILD_DIRECTORY/corpus/$1" -max_total_time="$FUZZ_SECONDS" \
    -max_len=2048 -timeout=10 -rss_limit_mb=1024 -malloc_limit_mb=16 -verbosity=0 \
    -print_funcs=0 -print_final_stats=1 -artifact_prefix="$BUILD_DIRECTORY/corpus/$1-" "${@:2}" \
    2>&1 | grep -v '# Uses: '
}

check_address() {
  build_address
  run_stress address
}

check_thread() {
  build_sanitized thread thread
  run_stress thread
}

check_realtime() {
  build_sanitized realtime realtime
  run_stress realtime
}

check_fuzz() {
  build_address
  "$BUILD_DIRECTORY/address/write_message_seeds" "$BUILD_DIRECTORY/corpus/message_fuzzer"
  run_fuzzer message_fuzzer -dict=test/fuzz/messages.dict
  npx tsx test/fuzz/writeAudioFileSeeds.ts "$BUILD_DIRECTORY/corpus/audio_file_fuzzer"
  run_fuzzer audio_file_fuzzer
}

check_arm() {
  local emulator=(qemu-aarch64 -L /usr/aarch64-linux-gnu)
  local object_directory=$BUILD_DIRECTORY/arm/engine/CMakeFiles/audio_engine_objects.dir
  build_programs arm aarch64-linux-gnu-g++ -O3 -DCMAKE_SYSTEM_NAME=Linux
  run_stress arm "${emulator[@]}"

  for source in sampler/sinc_kernel sampler/equalizer sampler/voice mixer/mixer dsp/real_fft \
    offline/resampler; do
    echo -n "NEON arithmetic instructions in $source.cpp: "
    aarch64-linux-gnu-objdump -d "$object_directory/$source.cpp.o" | grep -cE 'f(mla|mul|add).*\.4s'
  done

  build_address
  "$BUILD_DIRECTORY/address/compare_render" write "$BUILD_DIRECTORY/render.wav"
  "${emulator[@]}" "$BUILD_DIRECTORY/arm/compare_render" compare "$BUILD_DIRECTORY/render.wav"
}

[ $# -gt 0 ] || set -- address thread realtime fuzz arm
for check in "$@"; do
  echo "Checking: $check"
  "check_$check"
done
