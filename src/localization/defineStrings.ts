import type { AppLanguage } from './language';

export type StringTable<T> = Record<AppLanguage, T>;

/** The English table sets the shape, so a missing translation is a type error. */
export function defineStrings<T>(table: {
  en: T;
  as: NoInfer<T>;
}): StringTable<T> {
  return table;
}
