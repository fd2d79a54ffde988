import { millisecondsInDay } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. Such strings sort by date. */
export type LocalDate = string;

export function toLocalDate(time: number | Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local midnight at the start of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Counts in UTC, which has no daylight-saving changes and parses several times faster. */
export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  const utcDate = new Date(date);
  utcDate.setUTCDate(utcDate.getUTCDate() + dayCount);
  return utcDate.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Negative when `endDate` is before `startDate`. Both parse as UTC midnight, so days are whole. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return getISODay(parseLocalDate(date));
}

/** Returns the age reached in the calendar year of `date`; the profile holds no birthday. */
export function getAgeYears(birthYear: number, date: LocalDate): number {
  return parseLocalDate(date).getFullYear() - birthYear;
}
