import { defineStrings } from '../defineStrings';
import { formatDate } from '../formatting';
import { formatAssameseCount, formatEnglishCount } from './words';

function formatEnglishWords(count: number): string {
  return formatEnglishCount(count, 'word');
}

function formatAssameseWords(count: number): string {
  return formatAssameseCount(count, 'শব্দ');
}

export const exportStrings = defineStrings({
  en: {
    formatTitle: (count: number): string =>
      count === 0 ? 'Back up' : `Back up ${formatEnglishWords(count)}`,
    formatLastExport: (timestamp: string) =>
      `Last export: ${formatDate(timestamp, 'en')}`,
    neverExported: 'Not exported yet',
    export: 'Export',
    saveToFile: 'Save to a file',
    nothingToExport: 'You have no words to back up yet.',
    openWords: 'Add words',
    exported: 'Backup exported',
    uninstallWarning:
      'Uninstalling Kopou removes your words. Keep a backup somewhere other than this phone.',
    errorTitle: 'Could not export',
    errors: {
      writeFailed: 'Free some space and try again.',
      tooLarge:
        'The backup would be over 2 MB. Restore some hidden words and try again.',
    },
    unreadable: 'Import a backup to get them back.',
  },
  as: {
    formatTitle: count =>
      count === 0 ? 'বেকআপ লওক' : `${formatAssameseWords(count)}ৰ বেকআপ লওক`,
    formatLastExport: timestamp =>
      `শেষ ৰপ্তানি: ${formatDate(timestamp, 'as')}`,
    neverExported: 'এতিয়ালৈকে ৰপ্তানি কৰা নাই',
    export: 'ৰপ্তানি কৰক',
    saveToFile: 'ফাইলত সাঁচক',
    nothingToExport: "বেকআপ ল'বলৈ এতিয়াও কোনো শব্দ নাই।",
    openWords: 'শব্দ যোগ কৰক',
    exported: "বেকআপ ৰপ্তানি কৰা হ'ল",
    uninstallWarning:
      'কপৌ আনইনষ্টল কৰিলে আপোনাৰ শব্দবোৰ মচ খাব। এই ফোনৰ বাহিৰত এটা বেকআপ ৰাখক।',
    errorTitle: "ৰপ্তানি কৰিব পৰা নগ'ল",
    errors: {
      writeFailed: 'অলপ ঠাই খালী কৰি পুনৰ চেষ্টা কৰক।',
      tooLarge:
        "বেকআপটো ২ MB-তকৈ ডাঙৰ হ'ব। কিছুমান লুকুওৱা শব্দ ঘূৰাই আনি পুনৰ চেষ্টা কৰক।",
    },
    unreadable: 'সেইবোৰ ঘূৰাই পাবলৈ এটা বেকআপ আমদানি কৰক।',
  },
});

export const importStrings = defineStrings({
  en: {
    title: 'Restore',
    subtitle: 'You see a preview before anything changes.',
    import: 'Import',
    notBackupFile: 'Not a word backup file',
    rejections: {
      tooLarge: 'The file is over 2 MB.',
      notText:
        'The file is not UTF-8 text. If you edited it, save it as UTF-8.',
      brokenJson: 'The file is damaged, or is not JSON text in UTF-8.',
      wrongFormat: 'The file holds another kind of data.',
      wrongVersion: 'This version of Kopou cannot read the file’s version.',
      invalidLists: 'The file’s word list is missing or damaged.',
    },
    readFailed: {
      title: 'Could not open the file',
      message: 'Download it to this phone and try again.',
    },
    writeFailed: {
      title: 'Could not import',
      message: 'Your words have not changed. Free some space and try again.',
    },
    merged: 'Backup merged',
    replaced: 'Words replaced',
    formatAddedWords: (count: number): string =>
      count === 0
        ? 'No new words were added.'
        : `Added ${formatEnglishWords(count)}.`,
    viewWords: 'View words',
    undone: 'Your previous words are back',
    formatUndoOverLimit: (count: number) =>
      `Undone, but ${formatEnglishCount(count, 'newer word')} did not fit.`,
  },
  as: {
    title: 'পুনৰুদ্ধাৰ',
    subtitle: "সলনি হোৱাৰ আগতে চাই ল'ব পাৰিব।",
    import: 'আমদানি কৰক',
    notBackupFile: 'এইটো শব্দৰ বেকআপ ফাইল নহয়',
    rejections: {
      tooLarge: 'ফাইলটো ২ MB-তকৈ ডাঙৰ।',
      notText: 'ফাইলটো UTF-8 পাঠ নহয়। সম্পাদনা কৰিছিলে UTF-8 হিচাপে সাঁচক।',
      brokenJson: 'ফাইলটো নষ্ট হৈছে, বা UTF-8 JSON পাঠ নহয়।',
      wrongFormat: 'ফাইলটোত অন্য ধৰণৰ তথ্য আছে।',
      wrongVersion: 'কপৌৰ এই সংস্কৰণে ফাইলটোৰ সংস্কৰণ পঢ়িব নোৱাৰে।',
      invalidLists: 'ফাইলটোত শব্দৰ তালিকা নাই, বা নষ্ট হৈছে।',
    },
    readFailed: {
      title: "ফাইলটো খুলিব পৰা নগ'ল",
      message: "ফাইলটো এই ফোনলৈ ডাউনল'ড কৰি পুনৰ চেষ্টা কৰক।",
    },
    writeFailed: {
      title: "আমদানি কৰিব পৰা নগ'ল",
      message:
        'আপোনাৰ শব্দবোৰ সলনি হোৱা নাই। অলপ ঠাই খালী কৰি পুনৰ চেষ্টা কৰক।',
    },
    merged: "বেকআপ মিলোৱা হ'ল",
    replaced: "শব্দবোৰ সলোৱা হ'ল",
    formatAddedWords: count =>
      count === 0
        ? "কোনো নতুন শব্দ যোগ নহ'ল।"
        : `${formatAssameseWords(count)} যোগ হ'ল।`,
    viewWords: 'শব্দ চাওক',
    undone: 'আপোনাৰ আগৰ শব্দবোৰ ঘূৰি আহিল',
    formatUndoOverLimit: count =>
      `আগৰ শব্দবোৰ ঘূৰি আহিল। নতুন ${formatAssameseWords(count)}ৰ ঠাই নহ'ল।`,
  },
});

export const importPreviewStrings = defineStrings({
  en: {
    title: 'Import this backup?',
    formatExportDate: (timestamp: string) =>
      `Exported on ${formatDate(timestamp, 'en')}`,
    newWords: 'New words',
    duplicates: 'Duplicates',
    hidden: 'Hidden',
    formatSkipped: (count: number) =>
      `${formatEnglishCount(count, 'invalid word')} will be skipped.`,
    formatMergeOverLimit: (count: number) =>
      `Merge leaves out ${formatEnglishWords(
        count,
      )}, the least used in the file.`,
    formatReplaceOverLimit: (count: number) =>
      `Replace leaves out ${formatEnglishWords(count)}.`,
    nothingUsable: 'This file has nothing to import.',
    formatModeHelp: (count: number) =>
      `Merge keeps your ${formatEnglishWords(count)}. Replace removes ${
        count === 1 ? 'it' : 'them'
      } first.`,
    formatHiddenModeHelp: (count: number) =>
      `Replace clears your ${formatEnglishCount(count, 'hidden word')}.`,
    merge: 'Merge',
    replace: 'Replace',
  },
  as: {
    title: 'এই বেকআপ আমদানি কৰিবনে?',
    formatExportDate: timestamp =>
      `ৰপ্তানিৰ তাৰিখ: ${formatDate(timestamp, 'as')}`,
    newWords: 'নতুন শব্দ',
    duplicates: 'একে শব্দ',
    hidden: 'লুকুওৱা',
    formatSkipped: count =>
      `${formatAssameseCount(count, 'অশুদ্ধ শব্দ')} বাদ পৰিব।`,
    formatMergeOverLimit: count =>
      `মিলালে ফাইলটোৰ আটাইতকৈ কম ব্যৱহৃত ${formatAssameseWords(
        count,
      )} বাদ পৰিব।`,
    formatReplaceOverLimit: count =>
      `সলালে ${formatAssameseWords(count)} বাদ পৰিব।`,
    nothingUsable: 'এই ফাইলত আমদানি কৰিবলগীয়া একো নাই।',
    formatModeHelp: count =>
      `মিলালে আপোনাৰ ${formatAssameseWords(
        count,
      )} থাকিব। সলালে সেইখিনি প্ৰথমে মচ খাব।`,
    formatHiddenModeHelp: count =>
      `সলালে লুকুওৱা তালিকাৰ ${formatAssameseWords(count)} আঁতৰিব।`,
    merge: 'মিলাওক',
    replace: 'সলাওক',
  },
});
