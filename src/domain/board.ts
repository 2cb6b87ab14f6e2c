import type { Schema } from '../lib/apiTypes';
import { getStopEventStatus, type StopEventStatus } from './stopEvent';
import { addDaysToDate, combineDateAndTime, getDate, toTimestamp } from './time';

export type BoardDirection = 'departures' | 'arrivals';

/** A board row with the time and the delay that hold at one moment. */
export interface BoardEntry extends StopEventStatus {
  row: Schema<'BoardRow'>;
}

export interface BoardDay {
  date: string;
  entries: BoardEntry[];
}

function getBoardEntries(rows: readonly Schema<'BoardRow'>[], now: number): BoardEntry[] {
  return rows
    .map((row) => ({
      row,
      ...getStopEventStatus({ ...row, scheduledAt: row.schedTime, expectedAt: row.expTime }, now),
    }))
    .filter(({ phase }) => phase !== 'departed')
    .sort((a, b) => toTimestamp(a.displayedAt) - toTimestamp(b.displayedAt));
}

/**
 * Returns the trains that are still listed at `now`, in order and grouped by date. One that was due
 * before midnight belongs to today.
 */
export function getBoardDays(rows: readonly Schema<'BoardRow'>[], now: number): BoardDay[] {
  const days: BoardDay[] = [];
  // Time zone conversion is slow on Hermes, so it runs once a day instead of once a row.
  let dayEnd = -Infinity;
  for (const entry of getBoardEntries(rows, now)) {
    const timestamp = Math.max(now, toTimestamp(entry.displayedAt));
    if (timestamp >= dayEnd) {
      const date = getDate(timestamp);
      dayEnd = combineDateAndTime(addDaysToDate(date, 1), '00:00');
      days.push({ date, entries: [] });
    }
    days.at(-1)?.entries.push(entry);
  }
  return days;
}
