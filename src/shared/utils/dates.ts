import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { convertToDate } from '@domain/primitives';

// Follows the device's locale for the choice between a 12-hour and a 24-hour clock.
const clockFormatter = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatClockTime(timestamp: number): string {
  return clockFormatter.format(convertToDate(timestamp));
}

export function formatShortDate(timestamp: number): string {
  const date = convertToDate(timestamp);
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatDayLabel(timestamp: number): string {
  const date = convertToDate(timestamp);
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return `${format(date, 'EEE')}, ${formatShortDate(timestamp)}`;
}

export function formatRecency(timestamp: number): string {
  const date = convertToDate(timestamp);
  if (differenceInMinutes(new Date(), date) < 1) return 'just now';
  return isToday(date) ? formatClockTime(timestamp) : formatShortDate(timestamp);
}
