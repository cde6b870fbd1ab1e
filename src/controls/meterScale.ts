/** The levels of the evenly spaced marks on every meter. */
export const METER_MARKS_DB = [-48, -24, -12, -6, 0];

/** Maps a linear peak level to a position from 0 to 1 on the scale of `METER_MARKS_DB`. */
export function convertLevelToMeterPosition(level: number): number {
  'worklet';
  const levelDb = 20 * Math.log10(level);
  if (!(levelDb > METER_MARKS_DB[0])) return 0;
  const upperIndex = METER_MARKS_DB.findIndex((markDb) => markDb >= levelDb);
  if (upperIndex === -1) return 1;
  const lowerDb = METER_MARKS_DB[upperIndex - 1];
  const fraction = (levelDb - lowerDb) / (METER_MARKS_DB[upperIndex] - lowerDb);
  return (upperIndex - 1 + fraction) / (METER_MARKS_DB.length - 1);
}
