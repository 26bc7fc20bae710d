import type { Language } from './language';

export type StringTable<T> = Record<Language, T>;

/** The English table sets the shape, so a missing translation is a type error. */
export function defineStrings<T>(table: {
  en: T;
  as: NoInfer<T>;
}): StringTable<T> {
  return table;
}
