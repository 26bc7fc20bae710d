import { defineStrings } from '../defineStrings';

export const commonStrings = defineStrings({
  en: {
    close: 'Close',
    clearSearch: 'Clear search',
    loading: 'Loading…',
    tryAgain: 'Try again',
    settingNotSaved:
      'Could not save the change. Free some space and try again.',
    layoutNames: { phonetic: 'Phonetic', simple: 'Simple', old: 'Old' },
    scriptTags: { as: 'As', en: 'En' },
    digits: '0123456789',
    monthNames: [
      'January',
      'February',
      'March',
      'April',
      'May',
      'June',
      'July',
      'August',
      'September',
      'October',
      'November',
      'December',
    ],
  },
  as: {
    close: 'বন্ধ কৰক',
    clearSearch: 'সন্ধান মচক',
    loading: "ল'ড হৈ আছে…",
    tryAgain: 'পুনৰ চেষ্টা কৰক',
    settingNotSaved:
      "সলনিটো সাঁচিব পৰা নগ'ল। অলপ ঠাই খালী কৰি পুনৰ চেষ্টা কৰক।",
    layoutNames: { phonetic: 'ধ্বনিভিত্তিক', simple: 'সৰল', old: 'পুৰণি' },
    scriptTags: { as: 'As', en: 'En' },
    digits: '০১২৩৪৫৬৭৮৯',
    monthNames: [
      'জানুৱাৰী',
      'ফেব্ৰুৱাৰী',
      'মাৰ্চ',
      'এপ্ৰিল',
      "মে'",
      'জুন',
      'জুলাই',
      'আগষ্ট',
      'ছেপ্টেম্বৰ',
      'অক্টোবৰ',
      'নৱেম্বৰ',
      'ডিচেম্বৰ',
    ],
  },
});
