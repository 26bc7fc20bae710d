import phoneticRules from '../../keyboards/phoneticRules.json';
import { writeAsset } from './generatedAssets';

export function buildKeyboardAssets(): void {
  writeAsset('phoneticRules.json', phoneticRules);
}
