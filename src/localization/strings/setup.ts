import { defineStrings } from '../defineStrings';

export const setupStrings = defineStrings({
  en: {
    steps: {
      enable: {
        title: 'Step 1 of 2: Enable a layout',
        message: 'One is enough. Phonetic is the easiest start.',
      },
      setDefault: {
        title: 'Step 2 of 2: Set it as default',
        message: 'Choose Kopou in the list that opens.',
      },
    },
    doneTitle: 'Setup is done',
    doneMessage: 'Type Assamese in any app.',
    layoutDescriptions: {
      phonetic: 'namaskaar → নমস্কাৰ',
      simple: 'Letters in alphabet order',
      old: 'The InScript arrangement',
    },
    formatEnabled: (isEnabled: boolean): string =>
      `Enabled: ${isEnabled ? 'Yes' : 'No'}`,
    formatDefault: (isDefault: boolean): string =>
      `Default: ${isDefault ? 'Yes' : 'No'}`,
    enable: 'Enable',
    setAsDefault: 'Set as default',
    formatEnableFirst: (layoutName: string): string =>
      `Enable ${layoutName} first. Android only lists keyboards that are enabled.`,
    statusFailed: 'Could not check which keyboards are on.',
    openFailed:
      'Could not open it. Look for “Keyboard” in your phone’s Settings.',
    privacyNote: 'Nothing you type leaves your phone.',
  },
  as: {
    steps: {
      enable: {
        title: 'পদক্ষেপ ১/২: লেআউট সক্ষম কৰক',
        message: 'এটাই যথেষ্ট। ধ্বনিভিত্তিক আটাইতকৈ সহজ।',
      },
      setDefault: {
        title: "পদক্ষেপ ২/২: ডিফ'ল্ট কৰক",
        message: 'খোল খোৱা তালিকাখনত কপৌ বাছক।',
      },
    },
    doneTitle: "ছেটআপ সম্পূৰ্ণ হ'ল",
    doneMessage: 'যিকোনো এপত অসমীয়া লিখক।',
    layoutDescriptions: {
      phonetic: 'namaskaar → নমস্কাৰ',
      simple: 'বৰ্ণমালাৰ ক্ৰমত আখৰ',
      old: 'ইনস্ক্ৰিপ্ট বিন্যাস',
    },
    formatEnabled: isEnabled => `সক্ষম: ${isEnabled ? 'হয়' : 'নহয়'}`,
    formatDefault: isDefault => `ডিফ'ল্ট: ${isDefault ? 'হয়' : 'নহয়'}`,
    enable: 'সক্ষম কৰক',
    setAsDefault: "ডিফ'ল্ট কৰক",
    formatEnableFirst: layoutName =>
      `প্ৰথমে ${layoutName} সক্ষম কৰক। Android-এ কেৱল সক্ষম কীব'ৰ্ডহে দেখুৱায়।`,
    statusFailed: "কোনবোৰ কীব'ৰ্ড অন আছে চাব পৰা নগ'ল।",
    openFailed: "খুলিব পৰা নগ'ল। ফোনৰ ছেটিঙত “কীব'ৰ্ড” বিচাৰক।",
    privacyNote: 'আপুনি লিখা একোৱেই ফোনৰ বাহিৰলৈ নাযায়।',
  },
});
