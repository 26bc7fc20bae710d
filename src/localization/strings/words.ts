import { MAX_USER_WORD_COUNT } from '../../words/UserWordRepository';
import { MAX_LATIN_LENGTH, MAX_WORD_LENGTH } from '../../words/validation';
import { defineStrings } from '../defineStrings';
import { formatNumber } from '../formatting';

/** `noun` is singular and has a regular plural. */
export function formatEnglishCount(count: number, noun: string): string {
  return `${formatNumber(count, 'en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatAssameseCount(count: number, noun: string): string {
  return `${formatNumber(count, 'as')}টা ${noun}`;
}

export const wordsStrings = defineStrings({
  en: {
    tabsLabel: 'Word lists',
    tabs: { user: 'My words', hidden: 'Hidden built-in words' },
    formatSearchLabel: (count: number) =>
      `Search ${formatEnglishCount(count, 'word')}`,
    add: 'Add',
    delete: 'Delete',
    undo: 'Undo',
    restore: 'Restore',
    formatRestoreLabel: (word: string) => `Restore ${word}`,
    formatUsage: (count: number): string =>
      count === 0
        ? 'Not used yet'
        : `Used ${formatEnglishCount(count, 'time')}`,
    rowHint: 'Tap a word to edit it. Swipe left or hold to delete it.',
    noWords: 'No words yet. Add one or tap a suggestion and hold to save it.',
    noHiddenWords:
      'No hidden words. Hold a suggestion on the keyboard and choose “Hide word” to stop seeing it.',
    noMatchTitle: 'No matching words',
    noMatch: 'Try fewer letters, in Assamese or in Latin spelling.',
    listFull: 'Word list full',
    listFullHelp: `The list holds ${formatEnglishCount(
      MAX_USER_WORD_COUNT,
      'word',
    )}. Delete one to add another.`,
    unreadableTitle: 'Your words could not be read',
    unreadable:
      'Kopou has not erased them. Restore a backup, or add a word to start a new list.',
    unreadableHiddenTitle: 'Your hidden words could not be read',
    unreadableHidden:
      'They may be suggested again. Restore a backup, or hide a word to start a new list.',
    openBackup: 'Restore a backup',
    formatSaved: (word: string) => `Saved ${word}`,
    formatDeleted: (word: string) => `Deleted ${word}`,
    formatDeletedCount: (count: number) =>
      `Deleted ${formatEnglishCount(count, 'word')}`,
    formatRestored: (word: string) => `Restored ${word}`,
  },
  as: {
    tabsLabel: 'শব্দৰ তালিকা',
    tabs: { user: 'মোৰ শব্দ', hidden: 'লুকুওৱা শব্দ' },
    formatSearchLabel: count => `${formatAssameseCount(count, 'শব্দত')} বিচাৰক`,
    add: 'যোগ কৰক',
    delete: 'মচক',
    undo: 'আনডু কৰক',
    restore: 'ঘূৰাই আনক',
    formatRestoreLabel: word => `${word} ঘূৰাই আনক`,
    formatUsage: count =>
      count === 0
        ? 'ব্যৱহাৰ হোৱা নাই'
        : `${formatNumber(count, 'as')} বাৰ ব্যৱহৃত`,
    rowHint: 'সলনি কৰিবলৈ শব্দটোত টিপক। মচিবলৈ বাওঁফালে টানক বা টিপি ধৰি থাকক।',
    noWords:
      'এতিয়ালৈকে কোনো শব্দ নাই। এটা যোগ কৰক, বা সাঁচিবলৈ কোনো পৰামৰ্শ টিপি ধৰি থাকক।',
    noHiddenWords:
      "কোনো লুকুওৱা শব্দ নাই। কোনো পৰামৰ্শ নালাগিলে কীব'ৰ্ডত সেইটো টিপি ধৰি “শব্দ লুকুৱাওক” বাছক।",
    noMatchTitle: 'মিল থকা শব্দ নাই',
    noMatch: 'অসমীয়া বা লেটিন বানানত কম আখৰেৰে বিচাৰি চাওক।',
    listFull: 'শব্দৰ তালিকা ভৰি পৰিছে',
    listFullHelp: `তালিকাত ${formatAssameseCount(
      MAX_USER_WORD_COUNT,
      'শব্দ',
    )} ধৰে। নতুন শব্দ যোগ কৰিবলৈ এটা মচক।`,
    unreadableTitle: "আপোনাৰ শব্দবোৰ পঢ়িব পৰা নগ'ল",
    unreadable:
      'কপৌৱে সেইবোৰ মচা নাই। বেকআপ পুনৰুদ্ধাৰ কৰক, বা এটা শব্দ যোগ কৰি নতুন তালিকা আৰম্ভ কৰক।',
    unreadableHiddenTitle: "লুকুওৱা শব্দবোৰ পঢ়িব পৰা নগ'ল",
    unreadableHidden:
      'সেইবোৰ আকৌ পৰামৰ্শত ওলাব পাৰে। বেকআপ পুনৰুদ্ধাৰ কৰক, বা এটা শব্দ লুকুৱাই নতুন তালিকা আৰম্ভ কৰক।',
    openBackup: 'বেকআপ পুনৰুদ্ধাৰ কৰক',
    formatSaved: word => `${word} সাঁচি থোৱা হ'ল`,
    formatDeleted: word => `${word} মচা হ'ল`,
    formatDeletedCount: count =>
      `${formatAssameseCount(count, 'শব্দ')} মচা হ'ল`,
    formatRestored: word => `${word} ঘূৰাই অনা হ'ল`,
  },
});

export const wordSheetStrings = defineStrings({
  en: {
    addTitle: 'Add word',
    editTitle: 'Edit word',
    word: 'Word',
    script: 'Script',
    scriptNames: { as: 'Assamese', en: 'English' },
    latin: 'Latin spelling (optional)',
    latinHint: 'The letters you type on Phonetic to reach this word.',
    formatSchemeHint: (spelling: string) =>
      `On Phonetic, “${spelling}” already gives this word.`,
    save: 'Save',
    discardQuestion: 'Discard what you typed?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    errors: {
      empty: 'Enter a word',
      containsSpace: 'Enter one word, with no spaces',
      containsDigit: 'A word cannot have digits',
      tooLong: `Use at most ${MAX_WORD_LENGTH} characters`,
      notEnglish: 'An English word uses only the letters A to Z',
      notAssamese: 'An Assamese word uses only Assamese letters',
      startsWithSign: 'Start with a letter, not a sign',
      duplicate: 'Already in your words',
      latinTooLong: `Use at most ${MAX_LATIN_LENGTH} characters`,
      latinInvalidCharacter: "Use only A to Z and the signs ' ^ ~ ` < _",
    },
  },
  as: {
    addTitle: 'শব্দ যোগ কৰক',
    editTitle: 'শব্দ সলনি কৰক',
    word: 'শব্দ',
    script: 'লিপি',
    scriptNames: { as: 'অসমীয়া', en: 'ইংৰাজী' },
    latin: 'লেটিন বানান (ঐচ্ছিক)',
    latinHint: 'এই শব্দটো পাবলৈ আপুনি লিখা লেটিন আখৰকেইটা।',
    formatSchemeHint: spelling => `“${spelling}” লিখিলে এই শব্দটো এনেয়েও পাব।`,
    save: 'সাঁচক',
    discardQuestion: 'লিখাখিনি বাদ দিবনে?',
    discard: 'বাদ দিয়ক',
    keepEditing: 'লিখি থাকক',
    errors: {
      empty: 'এটা শব্দ লিখক',
      containsSpace: 'খালী ঠাই নোহোৱাকৈ এটা শব্দ লিখক',
      containsDigit: 'শব্দত সংখ্যা থাকিব নোৱাৰে',
      tooLong: `সৰ্বাধিক ${formatAssameseCount(MAX_WORD_LENGTH, 'আখৰ')} লিখক`,
      notEnglish: 'ইংৰাজী শব্দত কেৱল A–Z আখৰ থাকিব পাৰে',
      notAssamese: 'অসমীয়া শব্দত কেৱল অসমীয়া আখৰ থাকিব পাৰে',
      startsWithSign: 'চিহ্নৰে নহয়, আখৰেৰে আৰম্ভ কৰক',
      duplicate: 'আপোনাৰ শব্দত ইতিমধ্যে আছে',
      latinTooLong: `সৰ্বাধিক ${formatAssameseCount(
        MAX_LATIN_LENGTH,
        'আখৰ',
      )} লিখক`,
      latinInvalidCharacter: "কেৱল A–Z আৰু ' ^ ~ ` < _ চিহ্ন লিখক",
    },
  },
});
