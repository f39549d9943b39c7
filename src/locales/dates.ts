import { i18n } from './i18n';

// An undefined locale selects the tablet's. Formatters are slow to construct in Hermes.
const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const fullDateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** Returns the local calendar date of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns local noon of a `YYYY-MM-DD` date, which no daylight-saving change moves off its day. */
export function parseCalendarDate(calendarDate: string): Date {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function formatFullDate(date: Date): string {
  return fullDateFormat.format(date);
}

export function formatTime(date: Date): string {
  return timeFormat.format(date);
}

/** Returns "Today", "Yesterday" or the date, with its year only if that is not the current one. */
export function formatRecentDay(date: Date, now: Date = new Date()): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (toCalendarDate(date) === toCalendarDate(now)) {
    return i18n.t('common.today');
  }
  if (toCalendarDate(date) === toCalendarDate(yesterday)) {
    return i18n.t('common.yesterday');
  }
  return date.getFullYear() === now.getFullYear() ? dayFormat.format(date) : formatFullDate(date);
}
