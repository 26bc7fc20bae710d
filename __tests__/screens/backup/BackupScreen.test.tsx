import { screen } from '@testing-library/react-native';
import { createBackupText, createUserWords } from '../../../test/sampleWords';
import { pressButton, renderWordScreen } from '../../../test/wordScreens';
import { hidden, words } from '../../fixtures/store/version1.json';

const OTHER_BACKUP_TEXT = createBackupText({
  words: [
    { word: 'বিহু' },
    { word: 'পিঠা' },
    { word: 'ৰঙালী' },
    { word: 'a b' },
  ],
});

jest.useFakeTimers();

let services;

async function renderBackupScreen(storedValues = { words, hidden }) {
  services = await renderWordScreen('Backup & restore', storedValues);
}

async function pickFile(file) {
  services.backupFiles.pickFile.mockResolvedValue(file);
  await pressButton('Import');
}

function pickText(text) {
  return pickFile({ status: 'picked', text });
}

function readStoredValue(key) {
  return JSON.parse(services.store.getString(key));
}

describe('export', () => {
  test.each([
    ['Export', 'shareFile'],
    ['Save to a file', 'saveFile'],
  ])('%s writes a dated file and shows the date', async (label, method) => {
    jest.setSystemTime(new Date(2027, 0, 8, 12));
    await renderBackupScreen();
    await pressButton(label);
    expect(services.backupFiles[method]).toHaveBeenCalledWith(
      'kopou-words-2027-01-08.json',
      expect.stringContaining('ৰঙালী'),
    );
    expect(screen.getByText('Last export: 8 January 2027')).toBeOnTheScreen();
  });

  test('a dismissed share sheet leaves lastExportAt unchanged', async () => {
    await renderBackupScreen();
    services.backupFiles.shareFile.mockResolvedValue('cancelled');
    await pressButton('Export');
    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  test('a failure is reported and leaves lastExportAt unchanged', async () => {
    await renderBackupScreen();
    services.backupFiles.shareFile.mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Export');
    expect(screen.getByText('Could not export')).toBeOnTheScreen();
    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  test('a backup too large to import is not written', async () => {
    const manyHidden = createUserWords(18000, 40).map(
      ({ word, createdAt }) => ({ word, hiddenAt: createdAt }),
    );
    await renderBackupScreen({ hidden: manyHidden });
    await pressButton('Export');
    expect(screen.getByText(/would be over 2 MB/)).toBeOnTheScreen();
    expect(services.backupFiles.shareFile).not.toHaveBeenCalled();
  });

  test.each([
    ['empty', {}],
    ['unreadable', { words: {}, hidden }],
  ])('is unavailable when the list is %s', async (_, storedValues) => {
    await renderBackupScreen(storedValues);
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });
});

test('acceptance check 10: an export restores 3 words with their counts after a reinstall', async () => {
  await renderBackupScreen();
  await pressButton('Export');
  const [, exportedText] = services.backupFiles.shareFile.mock.lastCall;
  screen.unmount();

  await renderBackupScreen({});
  await pickText(exportedText);
  await pressButton('Merge');
  await pressButton('View words');

  expect(screen.getByLabelText('ৰঙালী, As, Used 24 times')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pranjal, En, Used 7 times')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('ডাউন্\u200Cলোড, As, Not used yet'),
  ).toBeOnTheScreen();
});

describe('import', () => {
  beforeEach(() => renderBackupScreen());

  test('acceptance check 11: a random JSON file is rejected and changes nothing', async () => {
    const valuesBeforeImport = new Map(services.store.values);
    await pickText('{"name":"shopping list"}');
    expect(screen.getByText('Not a word backup file')).toBeOnTheScreen();
    expect(services.store.values).toEqual(valuesBeforeImport);
  });

  test.each([
    ['The file is over 2 MB.', { status: 'tooLarge' }],
    [/^The file is not UTF-8 text/, { status: 'notText' }],
    [/^The file is damaged/, { status: 'picked', text: '{' }],
  ])('a rejection names its cause: %s', async (expectedCause, file) => {
    await pickFile(file);
    expect(screen.getByText('Not a word backup file')).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  test('a cancelled picker shows no error', async () => {
    await pickFile({ status: 'cancelled' });
    expect(screen.queryByText(/^(Not a word|Could not)/)).toBeNull();
  });

  test('an unreadable file is reported', async () => {
    services.backupFiles.pickFile.mockRejectedValue(new Error('ENOENT'));
    await pressButton('Import');
    expect(screen.getByText('Could not open the file')).toBeOnTheScreen();
  });

  test('the preview shows the counts before anything changes', async () => {
    await pickText(OTHER_BACKUP_TEXT);
    expect(screen.getByLabelText('New words: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duplicates: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hidden: 0')).toBeOnTheScreen();
    expect(
      screen.getByText('1 invalid word will be skipped.'),
    ).toBeOnTheScreen();
    expect(readStoredValue('words')).toEqual(words);
  });

  test('the preview says what Replace removes', async () => {
    await pickText(OTHER_BACKUP_TEXT);
    expect(screen.getByText(/your 3 words.*2 hidden words/)).toBeOnTheScreen();
  });

  test('Replace is unavailable when the file has nothing usable', async () => {
    await pickText(createBackupText({ words: [{ word: 'a b' }] }));
    expect(screen.getByRole('button', { name: 'Replace' })).toBeDisabled();
  });

  test('Undo reverts Replace', async () => {
    await pickText(OTHER_BACKUP_TEXT);
    await pressButton('Replace');
    expect(readStoredValue('words')).not.toEqual(words);
    await pressButton('Undo');
    expect(readStoredValue('words')).toEqual(words);
  });

  test('Undo stays available after a cancelled picker', async () => {
    await pickText(OTHER_BACKUP_TEXT);
    await pressButton('Replace');
    await pickFile({ status: 'cancelled' });
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('Undo stays available after a rejected file', async () => {
    await pickText(OTHER_BACKUP_TEXT);
    await pressButton('Replace');
    await pickText('{');
    await pressButton('Undo');
    expect(readStoredValue('words')).toEqual(words);
  });

  test('Undo reverts two Replaces in turn', async () => {
    await pickText(OTHER_BACKUP_TEXT);
    await pressButton('Replace');
    await pickText(createBackupText({ words: [{ word: 'অসম' }] }));
    await pressButton('Replace');
    await pressButton('Undo');
    await pressButton('Undo');
    expect(readStoredValue('words')).toEqual(words);
  });

  test('a failed write is reported', async () => {
    await pickText(OTHER_BACKUP_TEXT);
    services.store.failsWrites = true;
    await pressButton('Replace');
    expect(screen.getByText('Could not import')).toBeOnTheScreen();
  });
});
