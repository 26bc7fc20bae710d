import { buildKeyboardAssets } from './assets/buildKeyboardAssets';

buildKeyboardAssets();
