import { readJson } from '../readJson';
import { HASANTA } from '../text/characters';
import type { AssetReader } from '../types';

export interface PhoneticRule {
  latin: string;
  output: string;
  kind: 'consonant' | 'vowel' | 'sign' | 'symbol';
  /** A vowel's output after a consonant. */
  signOutput?: string;
  /** A consonant's output after a hasanta. */
  joinedOutput?: string;
  /** The consonant that a sign becomes before a vowel. */
  beforeVowelOutput?: string;
}

const MAX_RULE_LENGTH = 4;

/** Converts Latin text to Assamese by the Rodali scheme. */
export class Transliterator {
  private readonly rulesByLatin: Map<string, PhoneticRule>;
  private readonly ruleCharacters: Set<string>;

  constructor(readonly rules: readonly PhoneticRule[]) {
    this.rulesByLatin = new Map(rules.map(rule => [rule.latin, rule]));
    this.ruleCharacters = new Set(rules.flatMap(rule => [...rule.latin]));
  }

  /**
   * With `followsConsonant`, a leading vowel takes its sign form. A leading
   * consonant never joins the preceding text.
   */
  transliterate(buffer: string, followsConsonant: boolean = false): string {
    const rules = this.matchRules(buffer);
    let output = '';
    rules.forEach((rule, index) => {
      const isAfterConsonant =
        index === 0 ? followsConsonant : rules[index - 1].kind === 'consonant';
      if (rule.kind === 'consonant' && isAfterConsonant && index > 0) {
        output += HASANTA;
      }
      if (output.endsWith(HASANTA)) {
        output += rule.joinedOutput ?? rule.output;
      } else if (isAfterConsonant) {
        output += rule.signOutput ?? rule.output;
      } else {
        output += rule.output;
      }
    });
    return output;
  }

  private matchRules(buffer: string): PhoneticRule[] {
    const latin = buffer.replace(/[A-Z]/g, capital => this.foldCase(capital));
    const rules: PhoneticRule[] = [];
    let offset = 0;
    while (offset < latin.length) {
      const rule = this.findLongestRule(latin, offset);
      rules.push(rule);
      offset += rule.latin.length;
    }
    return rules.map((rule, index) =>
      rule.beforeVowelOutput && rules[index + 1]?.kind === 'vowel'
        ? { ...rule, kind: 'consonant', output: rule.beforeVowelOutput }
        : rule,
    );
  }

  private foldCase(capital: string): string {
    const lowerCase = capital.toLowerCase();
    return !this.ruleCharacters.has(capital) &&
      this.ruleCharacters.has(lowerCase)
      ? lowerCase
      : capital;
  }

  /** A character that starts no rule passes through as a symbol. */
  private findLongestRule(latin: string, offset: number): PhoneticRule {
    for (let length = MAX_RULE_LENGTH; length > 0; length--) {
      const rule = this.rulesByLatin.get(latin.slice(offset, offset + length));
      if (rule) {
        return rule;
      }
    }
    return { latin: latin[offset], output: latin[offset], kind: 'symbol' };
  }
}

export async function loadTransliterator(
  assets: AssetReader,
): Promise<Transliterator> {
  return new Transliterator(await readJson(assets, 'phoneticRules.json'));
}
