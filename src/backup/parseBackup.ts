import { z } from 'zod';
import { detectScript } from '../engine/text/normalization';
import { MAX_USE_COUNT } from '../words/UserWordRepository';
import type { WordRecord } from '../words/types';
import {
  normalizeWord,
  validateLatin,
  validateWord,
} from '../words/validation';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFile';

/** The usable entries of a backup file, normalized and in file order. */
export interface Backup {
  exportedAt: string | null;
  words: WordRecord[];
  hidden: string[];
  skippedCount: number;
}

export type BackupParseError =
  | 'brokenJson'
  | 'wrongFormat'
  | 'wrongVersion'
  | 'invalidLists';

type BackupParseResult =
  | { status: 'parsed'; backup: Backup }
  | { status: BackupParseError };

/** Accepts year-first dates only, because 01/02/2026 is ambiguous. */
const timestampSchema = z
  .string()
  .transform(normalizeDateSeparators)
  .pipe(z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()]))
  .pipe(z.coerce.date())
  .transform(date => date.toISOString())
  .nullable()
  .catch(null);

const useCountSchema = z
  .union([z.number(), z.string()])
  .pipe(z.coerce.number())
  .transform(count => Math.min(Math.max(Math.floor(count), 0), MAX_USE_COUNT))
  .catch(0);

const textSchema = z.string().transform(normalizeWord).pipe(z.string().min(1));

/** Only `word` is required. Another field that is missing or invalid is repaired. */
const wordEntrySchema = z.object({
  word: textSchema,
  latin: textSchema
    .refine(latin => validateLatin(latin) === null)
    .nullable()
    .catch(null),
  script: z.enum(['as', 'en']).nullable().catch(null),
  useCount: useCountSchema,
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
});

/**
 * Any suggestion can be hidden, such as "don't", so word validation does not
 * apply. No suggestion has a space or a surrogate, or over 120 characters.
 */
const hiddenEntrySchema = z
  .union([
    z.string(),
    z.object({ word: z.string() }).transform(({ word }) => word),
  ])
  .pipe(textSchema)
  .pipe(z.string().regex(/^[^\s\uD800-\uDFFF]{1,120}$/));

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({
  version: z.literal([BACKUP_VERSION, String(BACKUP_VERSION)]),
});
const contentSchema = z.object({
  exportedAt: timestampSchema,
  words: z.array(z.unknown()),
  hidden: z.array(z.unknown()).nullish(),
});

/** Never throws, whatever `text` holds. */
export function parseBackup(text: string): BackupParseResult {
  let json: unknown;
  try {
    // trim also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { status: 'brokenJson' };
  }
  if (!formatSchema.safeParse(json).success) {
    return { status: 'wrongFormat' };
  }
  if (!versionSchema.safeParse(json).success) {
    return { status: 'wrongVersion' };
  }
  const content = contentSchema.safeParse(json);
  return content.success
    ? { status: 'parsed', backup: parseEntries(content.data) }
    : { status: 'invalidLists' };
}

function parseEntries(content: z.infer<typeof contentSchema>): Backup {
  const { exportedAt } = content;
  const hiddenEntries = content.hidden ?? [];
  const defaultCreatedAt = exportedAt ?? new Date().toISOString();
  const words = content.words.flatMap(
    entry => parseWordEntry(entry, defaultCreatedAt) ?? [],
  );
  const hidden = hiddenEntries.flatMap(
    entry => hiddenEntrySchema.safeParse(entry).data ?? [],
  );
  const entryCount = content.words.length + hiddenEntries.length;
  const skippedCount = entryCount - words.length - hidden.length;
  return { exportedAt, words, hidden, skippedCount };
}

function parseWordEntry(
  entry: unknown,
  defaultCreatedAt: string,
): WordRecord | null {
  const fields = wordEntrySchema.safeParse(entry).data;
  if (!fields) {
    return null;
  }
  const script = fields.script ?? detectScript(fields.word);
  const createdAt = fields.createdAt ?? fields.lastUsedAt ?? defaultCreatedAt;
  return validateWord(fields.word, script) === null
    ? { ...fields, script, createdAt }
    : null;
}

/** Rewrites "2026/03/01 05:30:00+0530" as "2026-03-01T05:30:00+05:30". */
function normalizeDateSeparators(text: string): string {
  return text
    .trim()
    .replaceAll('/', '-')
    .replace(' ', 'T')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}
