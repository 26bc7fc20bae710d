import { convertDigits } from '../engine/text/characters';
import type { AppLanguage } from './language';
import { commonStrings } from './strings/common';

// Not every runtime has Assamese locale data, so Intl only groups the digits.
const GROUPED_NUMBER_FORMAT = new Intl.NumberFormat('en-IN');

export function formatNumber(value: number, language: AppLanguage): string {
  return convertDigits(GROUPED_NUMBER_FORMAT.format(value), language);
}

/** Formats an ISO 8601 timestamp as a local date, such as "8 January 2027". */
export function formatDate(timestamp: string, language: AppLanguage): string {
  const date = new Date(timestamp);
  const monthName = commonStrings[language].monthNames[date.getMonth()];
  return convertDigits(
    `${date.getDate()} ${monthName} ${date.getFullYear()}`,
    language,
  );
}
