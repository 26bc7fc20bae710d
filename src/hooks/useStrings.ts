import { useLanguage } from '../context/LanguageContext';
import type { StringTable } from '../localization/defineStrings';

export function useStrings<T>(table: StringTable<T>): T {
  return table[useLanguage()];
}
