import { mapValues } from 'es-toolkit';
import type { z } from 'zod';

const MICROSECONDS_PER_SECOND = 1_000_000;

interface TimestampParts {
  seconds: number;
  nanoseconds: number;
}

/** The part of a document snapshot that the client and server SDKs have in common. */
interface StoredDocument {
  id: string;
  data(): Record<string, unknown> | undefined;
}

function isTimestampParts(value: unknown): value is TimestampParts {
  return typeof value === 'object' && value !== null && 'nanoseconds' in value;
}

export function joinTimestamp({ seconds, nanoseconds }: TimestampParts): number {
  return seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / 1000);
}

export function splitTimestamp(timestamp: number): [seconds: number, nanoseconds: number] {
  return [
    Math.floor(timestamp / MICROSECONDS_PER_SECOND),
    (timestamp % MICROSECONDS_PER_SECOND) * 1000,
  ];
}

/** Converts a stored document to its domain shape: adds `id` and makes timestamps numeric. */
export function parseDocument<Value>(schema: z.ZodType<Value>, document: StoredDocument): Value {
  const fields = mapValues(document.data() ?? {}, (value) =>
    isTimestampParts(value) ? joinTimestamp(value) : value,
  );
  return schema.parse({ ...fields, id: document.id });
}
