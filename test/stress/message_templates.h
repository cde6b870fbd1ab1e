#pragma once

#include <array>
#include <string_view>

namespace audio {

// Every message of the protocol, with placeholders that MessageGenerator fills in:
//   <1..5> a number, <1:5> an integer, <a|b> one of the alternatives,
//   <audio> an audio ID, <newTake> and <newJob> an unused ID, <take> and <job> a recent one.
// Bars, regions and takes are short, so that boundaries are crossed often.

// Their output depends on nothing but the frames at which they are sent.
inline constexpr auto kPlaybackTemplates = std::to_array<std::string_view>({
    R"({"type":"play"})",
    R"({"type":"<play|play|stop>"})",
    R"({"type":"setTempo","bpm":<40..240>})",
    R"({"type":"setMeter","ticksPerBar":<360|720|1080>,"ticksPerBeat":360,
        "originTick":<-3000..3000>})",
    R"({"type":"setParam","param":"<master|loops|sampler|click>GainDb","value":<-20..6>})",
    R"({"type":"setClick","isEnabled":<true|false>,"isRoutedToMaster":<true|false>,"hits":[
        {"tick":0,"voice":"<kick|snare|hat>","isAccent":true},
        {"tick":<0:1000>,"voice":"<kick|snare|hat>","isAccent":false}]})",
    R"({"type":"setPad","padIndex":<0:3>,"sound":{"audioId":"<audio>","startSeconds":<0..0.01>,
        "endSeconds":<0.01|0.0101|0.03|2>,"eqLowDb":<-12..12>,"eqMidDb":<-12..12>,
        "eqHighDb":<-12..12>,"pitchSemitones":<-24..24>,"attackMs":<0..20>,"decayMs":<0..20>,
        "sustain":<0..1>,"releaseMs":<0..300>,"gainDb":<-12..6>,"mode":"<oneShot|gate|loop>",
        "isReversed":<true|false>,"isChoked":<true|false>}})",
    R"({"type":"setPad","padIndex":<0:3>,"sound":{"audioId":"<audio>","startSeconds":0,
        "endSeconds":2,"eqLowDb":0,"eqMidDb":0,"eqHighDb":0,"pitchSemitones":0,"attackMs":0,
        "decayMs":0,"sustain":1,"releaseMs":5,"gainDb":0,"mode":"<oneShot|gate|loop>",
        "isReversed":<true|false>,"isChoked":false}})",
    R"({"type":"setPad","padIndex":<0:15>,"sound":null})",
    R"({"type":"triggerPad","padIndex":<0:3>})",
    R"({"type":"<triggerPad|releasePad>","padIndex":<0:3>})",
    R"({"type":"setPattern","startTick":<-3000..3000>,"lengthTicks":<1..2000>,
        "duplicateWindowTicks":480,"isEnabled":<true|false>,"hits":[
        {"padIndex":<0:3>,"tick":<0..2000>,"durationTicks":<0..200>},
        {"padIndex":<0:3>,"tick":<0..2000>,"durationTicks":<0..200>}]})",
    R"({"type":"startAudition","audioId":"<audio>","startSeconds":0,"endSeconds":<0..0.2>})",
    R"({"type":"stopAudition"})",
    R"({"type":"setLoop","trackIndex":<0:3>,"loop":{"audioId":"<audio>","bpm":<97|120|240>,
        "startSeconds":<0..0.2>,"anchorTick":<-500..500>,"periodTicks":<1..2000>}})",
    R"({"type":"setTrack","trackIndex":<0:3>,"gainDb":<-12..6>,"isMuted":<true|false|false>})",
    R"({"type":"previewLoopRegion","trackIndex":<0:3>,
        "region":{"startSeconds":<0..0.1>,"endSeconds":<0.1..0.3>}})",
    R"({"type":"previewLoopRegion","trackIndex":<0:3>,"region":null})",
    R"({"type":"soloLoop","trackIndex":<0|1|null|null|null>})",
    R"({"type":"batch","commands":[{"type":"alignTransportToLoop","trackIndex":0},
        {"type":"setLoop","trackIndex":0,"loop":{"audioId":"<audio>","bpm":120,"startSeconds":0,
         "anchorTick":<-500..500>,"periodTicks":<1..2000>}}]})",
    R"({"type":"setInput","channels":"<stereo|input1|input2>","isMonitoring":<true|false>,
        "roundTripSeconds":<null|0|0.05>})",
    R"({"type":"setOutput","isComputerOutput":<true|false>,"isMuted":<true|false|false|false>})",
    R"({"type":"setMidiClock","isEnabled":<true|false>})",
});

// These involve the engine's background threads.
inline constexpr auto kBackgroundTemplates = std::to_array<std::string_view>({
    R"({"type":"setRecordSource","source":"<mic|pads|both>"})",
    R"({"type":"armTrack","takeId":"<newTake>","projectId":"p","directory":"documents/p",
        "trackIndex":<0:3>,"quantizeTicks":<0|360|720>,"lengthTicks":<null|null|360|1000>,
        "maxByteCount":<20000|100000000|100000000>})",
    R"({"type":"startOverdub","takeId":"<newTake>","projectId":"p","directory":"documents/p",
        "trackIndex":<0:3>,"loopId":"loop","mixAudioId":"mix"})",
    R"({"type":"captureLoop","takeId":"<newTake>","projectId":"p","directory":"documents/p",
        "trackIndex":<0:3>,"lengthTicks":<1:3000>})",
    R"({"type":"recordSample","takeId":"<newTake>","projectId":"p","directory":"documents/p",
        "padIndex":1,"maxSeconds":<0..0.5>})",
    R"({"type":"<endTake|endTake|discardTake>","takeId":"<take>"})",
    R"({"type":"setLoop","trackIndex":<0:3>,"loop":null})",
    R"({"type":"recoverTakes","jobId":<newJob>,"directory":"documents/p"})",
    R"({"type":"unloadAudio","audioId":"<take>"})",
    R"({"type":"mixLayers","jobId":<newJob>,"audioId":"mix","bpm":<100..140>,
        "layers":[{"path":"cache/short.wav","bpm":120},{"path":"cache/short.wav","bpm":100}]})",
    R"({"type":"inspectAudio","jobId":<newJob>,"path":"cache/<long|short|absent>.wav",
        "maxSeconds":<0.01..1>,"peakCount":<1:200>})",
    R"({"type":"importAudio","jobId":<newJob>,"audioId":"mix","inputPath":"cache/long.wav",
        "outputPath":<null|"cache/imported.wav">,"startSeconds":<0..0.4>,"maxSeconds":0.05})",
    R"({"type":"saveAudio","jobId":<newJob>,"audioId":"<audio>","outputPath":"cache/saved.wav",
        "startSeconds":0,"endSeconds":<0..0.1>})",
    R"({"type":"getPeaks","jobId":<newJob>,"audioId":"<audio>","startSeconds":0,
        "endSeconds":<0..1>,"peakCount":<1:200>})",
    R"({"type":"getSamples","jobId":<newJob>,"audioId":"<audio>","startSeconds":<0..1>,
        "frameCount":<1:200>})",
    R"({"type":"detectOnsets","jobId":<newJob>,"audioId":"<audio>"})",
    R"({"type":"measureLatency","jobId":<newJob>})",
    R"({"type":"renderOffline","jobId":<newJob>,"frameCount":<1:9000>,
        "sampleFormat":"<int24|float32>","preventsClipping":<true|false>,
        "outputs":[{"bus":"<loop1|sampler|click|master>","path":"cache/render<0:999>.wav"}],
        "commands":[{"type":"setLoop","trackIndex":0,"loop":{"audioId":"<audio>","bpm":120,
          "startSeconds":0,"anchorTick":0,"periodTicks":<1..2000>}}]})",
    R"({"type":"cancelJob","jobId":<job>})",
});

}  // namespace audio
