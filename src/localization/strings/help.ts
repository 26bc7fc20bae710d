import { defineStrings } from '../defineStrings';

export const helpStrings = defineStrings({
  en: {
    tabsLabel: 'Help topics',
    tabs: { guide: 'Guide', cheatSheet: 'Cheat sheet', about: 'About' },
    stepsTitle: 'Set up the keyboard',
    steps: [
      'Open Setup and tap “Enable” on the layout you want. One is enough.',
      'Turn on that Kopou layout in Android’s list, accept the warning, and come back.',
      'Tap “Set as default” and choose the same layout.',
      'Open any app, tap a text field and write.',
    ],
    tipsTitle: 'Typing tips',
    tips: {
      everydaySpelling: {
        title: 'Spell it your way',
        text: 'On Phonetic, write as you do in chat. Type “moi” or “oxom”, then tap মই or অসম above the keys. Space keeps the underlined text, unless you turn on “Space picks the best word” in Settings.',
      },
      separateConsonants: {
        title: 'Keep consonants apart',
        text: 'Two consonants join. Type “a” between them to stop that: kraa is ক্ৰা, karaa is কৰা.',
      },
      conjuncts: {
        title: 'Conjuncts in one tap',
        text: 'On Simple and Old, type ক and choose ক্ষ, ক্ত or ক্ৰ above the keys.',
      },
      saveWord: {
        title: 'Save or hide a word',
        text: 'Hold a suggestion, then choose “Save word” or “Hide word”.',
      },
      english: {
        title: 'Write English',
        text: 'Tap As/En. For a single word on Phonetic, tap the Latin text at the right of the suggestions.',
      },
      gestures: {
        title: 'Hold and slide',
        text: 'Hold a key for the character in its corner, or the comma for emoji. Slide on space to move the cursor. Double-tap shift to lock it.',
      },
      oldLayout: {
        title: 'Old is InScript',
        text: 'The Old layout follows the Assamese InScript arrangement used on computers.',
      },
    },
    privacyTitle: 'Your privacy',
    privacy: {
      warning: {
        title: 'Why Android shows a warning',
        text: 'Android warns that a keyboard may collect what you type. It says this for every keyboard you add. Kopou stores nothing you type and has no permission to use the internet.',
      },
      stored: {
        title: 'What stays on your phone',
        text: 'Your settings and last export date. The words you save, with their Latin spelling, when you added and last chose them, and how often. The words you hide, and when. Nothing else.',
      },
    },
    searchLabel: 'Search for a letter',
    columns: { latin: 'Type', output: 'Get', example: 'Example' },
    ruleKinds: {
      vowel: 'Vowels',
      consonant: 'Consonants',
      sign: 'Signs',
      symbol: 'Full stop and digits',
    },
    syllableBreak: 'a break',
    noMatchTitle: 'No matching letter',
    noMatchMessage: 'Search for one letter, such as “kh” or খ.',
    showAll: 'Show all',
    cheatSheetFailed: 'Could not load the cheat sheet.',
    formatVersion: (version: string): string => `Version ${version}`,
    summary:
      'A free Assamese keyboard that works offline. It has no accounts and no ads, and collects no data.',
    creditsTitle: 'Credits',
    creditUses: {
      scheme: 'Phonetic spellings',
      wordCounts: 'Assamese word counts',
      latinSpellings: 'Everyday Latin spellings',
      evaluation: 'Testing the suggestions',
      assameseWords: 'Assamese word list',
      wordsAndEmojiNames: 'Assamese words and emoji names',
      emoji: 'Emoji list',
      englishWords: 'English words',
      wordFilter: 'Offensive-word filter',
      font: 'Assamese font',
      icons: 'Icons',
    },
  },
  as: {
    tabsLabel: 'সহায়ৰ বিষয়',
    tabs: { guide: 'নিৰ্দেশনা', cheatSheet: 'বানান তালিকা', about: 'বিষয়ে' },
    stepsTitle: "কীব'ৰ্ড ছেটআপ কৰক",
    steps: [
      'ছেটআপ খুলি পছন্দৰ লেআউটত “সক্ষম কৰক” টিপক। এটাই যথেষ্ট।',
      'Android-ৰ তালিকাত কপৌৰ সেই লেআউটটো অন কৰক, সতৰ্কবাণী মানি লওক আৰু উভতি আহক।',
      "“ডিফ'ল্ট কৰক” টিপি একেটা লেআউট বাছক।",
      'যিকোনো এপ খুলি লিখা ঠাইত টিপক আৰু লিখক।',
    ],
    tipsTitle: 'লিখাৰ কৌশল',
    tips: {
      everydaySpelling: {
        title: 'নিজৰ ধৰণে বানান কৰক',
        text: 'ধ্বনিভিত্তিকত চেটত লিখাৰ দৰেই লিখক। “moi” বা “oxom” লিখি বুটামৰ ওপৰত থকা মই বা অসম টিপক। ছেটিঙত “স্পেচে উপযুক্ত শব্দ বাছে” অন নকৰিলে স্পেচে তলত আঁচ থকা লিখনিটোৱেই ৰাখে।',
      },
      separateConsonants: {
        title: 'ব্যঞ্জন পৃথকে ৰাখক',
        text: "দুটা ব্যঞ্জন লগ লাগে। পৃথকে ৰাখিবলৈ মাজত “a” লিখক: kraa হ'ল ক্ৰা, karaa হ'ল কৰা।",
      },
      conjuncts: {
        title: 'এটা টিপতে যুক্তাক্ষৰ',
        text: 'সৰল আৰু পুৰণি লেআউটত ক লিখি ওপৰৰ পৰা ক্ষ, ক্ত বা ক্ৰ বাছক।',
      },
      saveWord: {
        title: 'শব্দ সাঁচক বা লুকুৱাওক',
        text: 'পৰামৰ্শ এটা টিপি ধৰি “শব্দ সাঁচক” বা “শব্দ লুকুৱাওক” বাছক।',
      },
      english: {
        title: 'ইংৰাজী লিখক',
        text: 'As/En টিপক। ধ্বনিভিত্তিকত এটা শব্দৰ বাবে পৰামৰ্শৰ সোঁফালে থকা লেটিন লিখনিত টিপক।',
      },
      gestures: {
        title: 'টিপি ধৰক আৰু টানক',
        text: 'চুকত থকা আখৰৰ বাবে বুটামটো, আৰু ইমোজিৰ বাবে কমা টিপি ধৰক। কাৰ্ছৰ নিবলৈ স্পেচত আঙুলি টানক। শ্বিফ্ট লক কৰিবলৈ দুবাৰ টিপক।',
      },
      oldLayout: {
        title: 'পুৰণি মানে ইনস্ক্ৰিপ্ট',
        text: 'পুৰণি লেআউটে কম্পিউটাৰত ব্যৱহৃত অসমীয়া ইনস্ক্ৰিপ্ট বিন্যাস অনুসৰণ কৰে।',
      },
    },
    privacyTitle: 'আপোনাৰ গোপনীয়তা',
    privacy: {
      warning: {
        title: 'Android-এ কিয় সতৰ্ক কৰে',
        text: "কীব'ৰ্ডে আপুনি লিখা কথা সংগ্ৰহ কৰিব পাৰে বুলি Android-এ সতৰ্ক কৰে। প্ৰতিটো নতুন কীব'ৰ্ডৰ বাবেই এইদৰে কয়। কপৌৱে আপুনি লিখা একো সাঁচি নাৰাখে, আৰু ইয়াৰ ইণ্টাৰনেট ব্যৱহাৰৰ অনুমতি নাই।",
      },
      stored: {
        title: 'আপোনাৰ ফোনত কি থাকে',
        text: 'আপোনাৰ ছেটিং আৰু শেষ ৰপ্তানিৰ তাৰিখ। আপুনি সাঁচি থোৱা শব্দ, সেইবোৰৰ লেটিন বানান, যোগ কৰা আৰু শেষবাৰ বছাৰ সময়, আৰু কিমানবাৰ বাছিলে। আপুনি লুকুওৱা শব্দ আৰু লুকুওৱাৰ সময়। আন একো নহয়।',
      },
    },
    searchLabel: 'আখৰ বিচাৰক',
    columns: { latin: 'লিখক', output: 'পাব', example: 'উদাহৰণ' },
    ruleKinds: {
      vowel: 'স্বৰবৰ্ণ',
      consonant: 'ব্যঞ্জনবৰ্ণ',
      sign: 'চিহ্ন',
      symbol: 'দাড়ি আৰু সংখ্যা',
    },
    syllableBreak: 'বিৰতি',
    noMatchTitle: 'মিল থকা আখৰ নাই',
    noMatchMessage: 'এটা আখৰ বিচাৰক, যেনে “kh” বা খ।',
    showAll: 'সকলো দেখুৱাওক',
    cheatSheetFailed: "বানান তালিকা ল'ড কৰিব পৰা নগ'ল।",
    formatVersion: version => `সংস্কৰণ ${version}`,
    summary:
      "ইণ্টাৰনেট অবিহনে চলা এটা বিনামূলীয়া অসমীয়া কীব'ৰ্ড। ইয়াত একাউণ্ট বা বিজ্ঞাপন নাই, আৰু ই কোনো তথ্য সংগ্ৰহ নকৰে।",
    creditsTitle: 'কৃতজ্ঞতা',
    creditUses: {
      scheme: 'ধ্বনিভিত্তিক বানান',
      wordCounts: 'অসমীয়া শব্দৰ গণনা',
      latinSpellings: 'দৈনন্দিন লেটিন বানান',
      evaluation: 'পৰামৰ্শৰ পৰীক্ষা',
      assameseWords: 'অসমীয়া শব্দৰ তালিকা',
      wordsAndEmojiNames: 'অসমীয়া শব্দ আৰু ইমোজিৰ নাম',
      emoji: 'ইমোজিৰ তালিকা',
      englishWords: 'ইংৰাজী শব্দ',
      wordFilter: 'আপত্তিজনক শব্দৰ চেকনি',
      font: 'অসমীয়া ফণ্ট',
      icons: 'আইকন',
    },
  },
});
