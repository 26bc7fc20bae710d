import { buildKeyboardAssets } from './assets/buildKeyboardAssets';
import { buildLanguageAssets } from './assets/buildLanguageAssets';

buildKeyboardAssets();
buildLanguageAssets();
