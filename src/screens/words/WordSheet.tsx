import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useToast } from '../../context/ToastContext';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/strings/common';
import {
  wordSheetStrings,
  wordsStrings,
} from '../../localization/strings/words';
import type { UserWord } from '../../words/types';
import { normalizeWord } from '../../words/validation';
import { useSchemeSpelling } from './useSchemeSpelling';
import { useWordForm } from './useWordForm';

interface WordSheetProps {
  /** Omit it to add a word. */
  editedWord?: UserWord;
  onDelete(word: string): void;
  onClose(): void;
}

export function WordSheet({
  editedWord,
  onDelete,
  onClose,
}: WordSheetProps): ReactElement {
  const strings = useStrings(wordSheetStrings);
  const listStrings = useStrings(wordsStrings);
  const { saveFailed } = useStrings(commonStrings);
  const { showToast } = useToast();
  const form = useWordForm(editedWord);
  const { errors, updateFields } = form;
  const schemeSpelling = useSchemeSpelling(form.word);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function submitForm(): void {
    if (form.saveWord()) {
      showToast({ message: listStrings.formatSaved(normalizeWord(form.word)) });
      onClose();
    }
  }

  function deleteWord({ word }: UserWord): void {
    onDelete(word);
    onClose();
  }

  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <BottomSheet title={strings.discardQuestion} onClose={resumeEditing}>
        <ButtonRow>
          <Button variant="danger" label={strings.discard} onPress={onClose} />
          <Button label={strings.keepEditing} onPress={resumeEditing} />
        </ButtonRow>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title={editedWord ? strings.editTitle : strings.addTitle}
      onClose={form.hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <TextField
        label={strings.word}
        value={form.word}
        onChangeText={word => updateFields({ word })}
        error={errors.word && strings.errors[errors.word]}
        autoFocus={!editedWord}
        autoCapitalize="none"
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
      <SegmentedControl
        label={strings.script}
        optionLabels={strings.scriptNames}
        value={form.script}
        onChange={scriptOverride => updateFields({ scriptOverride })}
      />
      <TextField
        label={strings.latin}
        value={form.latin}
        onChangeText={latin => updateFields({ latin })}
        hint={
          schemeSpelling
            ? strings.formatSchemeHint(schemeSpelling)
            : strings.latinHint
        }
        error={errors.latin && strings.errors[errors.latin]}
        // Kopou starts in En in an email field.
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      {errors.form === 'listFull' && (
        <Notice
          tone="danger"
          title={listStrings.listFull}
          message={listStrings.listFullHelp}
        />
      )}
      {errors.form === 'writeFailed' && (
        <Notice tone="danger" message={saveFailed} />
      )}
      <ButtonRow>
        {editedWord && (
          <Button
            variant="danger"
            label={listStrings.delete}
            onPress={() => deleteWord(editedWord)}
          />
        )}
        <Button label={strings.save} onPress={submitForm} />
      </ButtonRow>
    </BottomSheet>
  );
}
