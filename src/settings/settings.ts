import { z } from 'zod';

/** A missing or invalid field takes its default, and unknown fields are dropped. */
export const settingsSchema = z.object({
  defaultMode: z.enum(['as', 'en']).catch('as'),
  keySound: z.boolean().catch(false),
  vibrate: z.boolean().catch(true),
  suggestions: z.boolean().catch(true),
  autoCapEn: z.boolean().catch(true),
  height: z.enum(['S', 'M', 'L']).catch('M'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'en', 'as']).catch('system'),
  digitScript: z.enum(['as', 'en']).catch('as'),
  autoCorrectAs: z.boolean().catch(false),
  lastExportAt: z.iso.datetime().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
