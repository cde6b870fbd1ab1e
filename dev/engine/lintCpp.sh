#!/usr/bin/env bash
# `npm run lint:cpp`: clang-format on all C++ and Objective-C++, clang-tidy on what builds here.
set -euo pipefail
cd "$(dirname "$0")/../.."

git ls-files -z '*.h' '*.cpp' '*.mm' | xargs -0 clang-format-22 --dry-run --Werror

cmake -S test -B build/lint -DCMAKE_CXX_COMPILER=clang++-22 -DBUILD_FUZZERS=ON \
  -DCMAKE_DISABLE_PRECOMPILE_HEADERS=ON --log-level=WARNING
run-clang-tidy-22 -quiet -p build/lint -config-file modules/audio-engine/cpp/.clang-tidy \
  -source-filter "$PWD/(modules|test)/.*"
