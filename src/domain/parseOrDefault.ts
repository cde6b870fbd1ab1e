import type { Schema } from 'yup';

export function parseOrDefault<Value, Default>(
  schema: Schema<Value>,
  value: unknown,
  defaultValue: Default,
): Value | Default {
  try {
    return schema.validateSync(value);
  } catch {
    return defaultValue;
  }
}
