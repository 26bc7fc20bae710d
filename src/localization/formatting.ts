import type { AppLanguage } from './language';
import { commonStrings } from './strings/common';

// Not every runtime has Assamese locale data, so Intl only groups the digits.
const GROUPED_NUMBER_FORMAT = new Intl.NumberFormat('en-IN');

function localizeDigits(text: string, language: AppLanguage): string {
  const { digits } = commonStrings[language];
  return text.replace(/\d/g, digit => digits[Number(digit)]);
}

export function formatNumber(value: number, language: AppLanguage): string {
  return localizeDigits(GROUPED_NUMBER_FORMAT.format(value), language);
}

/** Formats an ISO 8601 timestamp as a local date, such as "8 January 2027". */
export function formatDate(timestamp: string, language: AppLanguage): string {
  const date = new Date(timestamp);
  const monthName = commonStrings[language].monthNames[date.getMonth()];
  return localizeDigits(
    `${date.getDate()} ${monthName} ${date.getFullYear()}`,
    language,
  );
}
