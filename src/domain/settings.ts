export const INPUT_CHANNEL_OPTIONS = ['stereo', 'input1', 'input2'] as const;

/** Preferences of this device, shared by all projects. */
export type DeviceSettings = Readonly<{
  inputDeviceName: string | null;
  inputChannels: (typeof INPUT_CHANNEL_OPTIONS)[number];
  monitoring: boolean;
  midiClockOut: boolean;
  usbAudioOut: boolean;
  /** Measured or manual round trips, which replace the reported latency on their route. */
  roundTripSecondsByRoute: Readonly<Record<string, number>>;
  headphoneNoticeShown: boolean;
  tutorialDone: boolean;
  lastProjectId: string | null;
}>;

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  inputDeviceName: null,
  inputChannels: 'stereo',
  monitoring: false,
  midiClockOut: true,
  usbAudioOut: true,
  roundTripSecondsByRoute: {},
  headphoneNoticeShown: false,
  tutorialDone: false,
  lastProjectId: null,
};
