# The C++ test programs. dev/engine/checkEngine.sh builds them once per sanitizer and for ARM.
cmake_minimum_required(VERSION 3.22)
project(audio_engine_checks LANGUAGES CXX)

option(BUILD_FUZZERS "Build the libFuzzer targets (Clang only)" OFF)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_EXTENSIONS OFF)
set(CMAKE_EXPORT_COMPILE_COMMANDS ON)

add_subdirectory(../modules/audio-engine/cpp engine)
target_precompile_headers(audio_engine_objects PRIVATE
  <algorithm> <cmath> <functional> <map> <memory> <mutex> <span> <string> <thread> <vector>)

add_library(test_support OBJECT stress/message_generator.cpp stress/test_engine.cpp)
target_include_directories(test_support PUBLIC .)
target_link_libraries(test_support PUBLIC audio_engine_objects)

function(add_test_program name)
  add_executable(${name} ${ARGN})
  target_link_libraries(${name} PRIVATE audio_engine_objects test_support)
endfunction()

add_test_program(engine_stress stress/engine_stress.cpp stress/audio_thread.cpp)
add_test_program(compare_render stress/compare_render.cpp)

if(BUILD_FUZZERS)
  add_test_program(write_message_seeds fuzz/write_message_seeds.cpp)
  foreach(name audio_file_fuzzer message_fuzzer)
    add_test_program(${name} fuzz/${name}.cpp)
    target_link_options(${name} PRIVATE -fsanitize=fuzzer)
  endforeach()
endif()
