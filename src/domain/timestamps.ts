import { parseISO } from 'date-fns/parseISO';

import { toTimestamp } from './records';

const RECORD_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

/** `parseISO` also takes a bare century or year, and reads a malformed offset as UTC. */
const ISO_DATETIME_PATTERN = /^\d{4}[\dW-]{3,6}([T ][\d:.,]+(Z|[+-]\d\d(:?\d\d)?)?)?$/;

/**
 * Rewrites any ISO 8601 datetime as a record timestamp; one without an offset is local time.
 * Any other value is returned unchanged, for the record's schema to refuse.
 */
export function normalizeTimestamp(value: unknown): unknown {
  if (typeof value !== 'string' || RECORD_TIMESTAMP_PATTERN.test(value)) return value;
  const text = value.trim().toUpperCase();
  const instant = ISO_DATETIME_PATTERN.test(text) ? parseISO(text).getTime() : NaN;
  return Number.isNaN(instant) ? value : toTimestamp(instant);
}
