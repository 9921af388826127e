import { z, type ZodType } from 'zod/v3';

/** Increase `version` when `schema` changes incompatibly, and convert old data in `migrate`. */
export interface StoredFormat<Value> {
  version: number;
  schema: ZodType<Value>;
  migrate?: (data: unknown, storedVersion: number) => unknown;
}

export function serializeStored<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, data: value });
}

/** Returns null when `text` is missing, corrupt, or of a version that `format` cannot migrate. */
export function parseStored<Value>(format: StoredFormat<Value>, text: string | null): Value | null {
  if (text === null) return null;
  try {
    const { version, data } = JSON.parse(text) as { version: number; data: unknown };
    if (version === format.version) return format.schema.parse(data);
    if (version < format.version && format.migrate) {
      return format.schema.parse(format.migrate(data, version));
    }
    return null;
  } catch {
    return null;
  }
}

/** Types a stored API object as `Value` after checking the fields that `shape` lists. */
export function createShapeSchema<Value>(shape: ZodType): ZodType<Value> {
  return z.custom<Value>((value) => shape.safeParse(value).success);
}
