import { defineStrings } from '../defineStrings';

export const tryItStrings = defineStrings({
  en: {
    placeholder: 'Type here',
    suggestion: 'suggestion',
    clear: 'Clear',
    notSaved: 'Not saved',
    formatLayout: (layoutName: string): string => `Layout: ${layoutName}`,
    formatMode: (scriptTag: string): string => `Mode: ${scriptTag}`,
    otherKeyboardActive: 'Another keyboard is active. You can practise here.',
    practise: 'Practise with Kopou',
    layoutChoice: 'Practice layout',
  },
  as: {
    placeholder: 'ইয়াত লিখক',
    suggestion: 'পৰামৰ্শ',
    clear: 'মচক',
    notSaved: 'সাঁচি ৰখা নহয়',
    formatLayout: layoutName => `লেআউট: ${layoutName}`,
    formatMode: scriptTag => `ম'ড: ${scriptTag}`,
    otherKeyboardActive: "আন এটা কীব'ৰ্ড সক্ৰিয়। ইয়াতে অভ্যাস কৰিব পাৰে।",
    practise: 'কপৌৰে অভ্যাস কৰক',
    layoutChoice: 'অভ্যাসৰ লেআউট',
  },
});
