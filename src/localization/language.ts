export type AppLanguage = 'en' | 'as';

/** Returns the first supported language in `languageCodes`, or English. */
export function selectLanguage(languageCodes: readonly string[]): AppLanguage {
  return languageCodes.find(code => code === 'as' || code === 'en') ?? 'en';
}
