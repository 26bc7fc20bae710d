import { defineStrings } from '../defineStrings';

export const navigationStrings = defineStrings({
  en: {
    appName: 'Kopou',
    tagline: "অসমীয়া কীব'ৰ্ড",
    openMenu: 'Open menu',
    closeMenu: 'Close menu',
    screenTitles: {
      Setup: 'Setup',
      TryIt: 'Try it',
      MyWords: 'My words',
      Backup: 'Backup & restore',
      Settings: 'Settings',
      Help: 'Help',
    },
  },
  as: {
    appName: 'কপৌ',
    tagline: "অসমীয়া কীব'ৰ্ড",
    openMenu: 'মেনু খোলক',
    closeMenu: 'মেনু বন্ধ কৰক',
    screenTitles: {
      Setup: 'ছেটআপ',
      TryIt: 'লিখি চাওক',
      MyWords: 'মোৰ শব্দ',
      Backup: 'বেকআপ আৰু পুনৰুদ্ধাৰ',
      Settings: 'ছেটিং',
      Help: 'সহায়',
    },
  },
});
