import { defineStrings } from '../defineStrings';

/** Text that the system keyboard also shows is in keyboards/strings/. */
export const inAppKeyboardStrings = defineStrings({
  en: {
    keysFailed: 'Could not load the keyboard.',
    dictionaryFailed: 'No suggestions. Tap to try again.',
  },
  as: {
    keysFailed: "কীব'ৰ্ড ল'ড কৰিব পৰা নগ'ল।",
    dictionaryFailed: 'পৰামৰ্শ নাই। পুনৰ চেষ্টা কৰিবলৈ টিপক।',
  },
});
