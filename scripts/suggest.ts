/** Prints the preview and the strip for each line of standard input. See docs/suggestions.md. */
import { createInterface } from 'node:readline';
import { loadPhoneticKeyboard } from './evaluation/phoneticKeyboard';
import { runCommand } from './runCommand';

runCommand(async () => {
  const typeLatin = await loadPhoneticKeyboard();
  for await (const line of createInterface({
    input: process.stdin,
    crlfDelay: Infinity,
  })) {
    const [latin, previousWord] = line
      .split('\t')
      .map(field => field.trim())
      .reverse();
    console.log(JSON.stringify(typeLatin(latin, previousWord)));
  }
});
