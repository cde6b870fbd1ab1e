import * as yup from 'yup';

import { parseOrDefault } from './parseOrDefault';
import { idSchema } from './projectSchema';
import { DEFAULT_DEVICE_SETTINGS, INPUT_CHANNEL_OPTIONS, type DeviceSettings } from './settings';

const flagSchema = yup.boolean().required();
const roundTripSchema = yup.number().strict().min(0).required();

function isRoundTripTable(value: unknown): value is Record<string, number> {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject && Object.values(value).every((seconds) => roundTripSchema.isValidSync(seconds));
}

const SETTING_SCHEMAS: { [Key in keyof DeviceSettings]: yup.Schema<DeviceSettings[Key]> } = {
  inputDeviceName: yup.string().nullable().defined(),
  inputChannels: yup.string().oneOf(INPUT_CHANNEL_OPTIONS).required(),
  monitoring: flagSchema,
  midiClockOut: flagSchema,
  usbAudioOut: flagSchema,
  roundTripSecondsByRoute: yup.mixed(isRoundTripTable).required(),
  headphoneNoticeShown: flagSchema,
  tutorialDone: flagSchema,
  lastProjectId: idSchema.nullable(),
};

/** A setting that is missing or invalid takes its default, and the others are unchanged. */
export function parseSettings(values: Readonly<Record<string, unknown>>): DeviceSettings {
  const keys = Object.keys(SETTING_SCHEMAS) as (keyof DeviceSettings)[];
  const entries = keys.map((key) => [
    key,
    parseOrDefault<unknown, unknown>(
      SETTING_SCHEMAS[key],
      values[key],
      DEFAULT_DEVICE_SETTINGS[key],
    ),
  ]);
  return Object.fromEntries(entries);
}
