import { tableSchema, type TableSchema } from '@nozbe/watermelondb';
import type { DirtyRaw } from '@nozbe/watermelondb/RawRecord';

/** `json` is a string column that holds JSON. A trailing `?` allows null. */
type FieldType = `${'string' | 'number' | 'boolean' | 'json'}${'' | '?'}`;

/** A row's fields as read: decoded, but not validated. */
export type UnverifiedFields<Fields> = { [Key in keyof Fields | 'id']: unknown };

export type Table<Fields> = {
  schema: TableSchema;
  encodeRow(id: string, fields: Fields): DirtyRaw;
  decodeRow(row: DirtyRaw): UnverifiedFields<Fields>;
};

export const PROJECT_ID_COLUMN = 'project_id';

function convertToSnakeCase(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Invalid JSON becomes undefined, which validation then reports under the field's name. */
function decodeJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Declares a table with one snake_case column for each camelCase field. */
export function defineTable<Fields>(
  name: string,
  fieldTypes: Record<keyof Fields, FieldType>,
): Table<Fields> {
  const columns = Object.entries<FieldType>(fieldTypes).map(([fieldName, fieldType]) => ({
    fieldName: fieldName as keyof Fields,
    name: convertToSnakeCase(fieldName),
    type: fieldType.replace('?', '') as 'string' | 'number' | 'boolean' | 'json',
    isOptional: fieldType.endsWith('?'),
  }));

  return {
    schema: tableSchema({
      name,
      columns: columns.map((column) => ({
        name: column.name,
        type: column.type === 'json' ? 'string' : column.type,
        isOptional: column.isOptional,
        isIndexed: column.name === PROJECT_ID_COLUMN,
      })),
    }),
    encodeRow(id, fields) {
      const row: DirtyRaw = { id };
      for (const column of columns) {
        const value = fields[column.fieldName];
        row[column.name] = column.type === 'json' ? JSON.stringify(value) : value;
      }
      return row;
    },
    decodeRow(row) {
      const fields = { id: row.id } as UnverifiedFields<Fields>;
      for (const column of columns) {
        const value = row[column.name];
        fields[column.fieldName] = column.type === 'json' ? decodeJson(value) : value;
      }
      return fields;
    },
  };
}
