import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportMode, ImportPreview } from '../../backup/importBackup';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { useStrings } from '../../hooks/useStrings';
import { importPreviewStrings } from '../../localization/strings/backup';
import { wordsStrings } from '../../localization/strings/words';
import { SPACING } from '../../styles/tokens';
import { CountTile } from './CountTile';

interface ImportPreviewSheetProps {
  exportedAt: string | null;
  preview: ImportPreview;
  onConfirm(mode: ImportMode): void;
  onClose(): void;
}

export function ImportPreviewSheet({
  exportedAt,
  preview,
  onConfirm,
  onClose,
}: ImportPreviewSheetProps): ReactElement {
  const strings = useStrings(importPreviewStrings);
  const { listFull } = useStrings(wordsStrings);
  const {
    overLimitCount,
    existingWordCount,
    existingHiddenCount,
    hasUsableEntries,
  } = preview;
  const overLimitMessage = joinSentences([
    overLimitCount.merge > 0 &&
      strings.formatMergeOverLimit(overLimitCount.merge),
    overLimitCount.replace > 0 &&
      strings.formatReplaceOverLimit(overLimitCount.replace),
  ]);
  const modeHelp = joinSentences([
    existingWordCount > 0 && strings.formatModeHelp(existingWordCount),
    existingHiddenCount > 0 &&
      strings.formatHiddenModeHelp(existingHiddenCount),
  ]);

  return (
    <BottomSheet
      title={strings.title}
      subtitle={exportedAt ? strings.formatExportDate(exportedAt) : undefined}
      onClose={onClose}
    >
      <View style={styles.tiles}>
        <CountTile label={strings.newWords} count={preview.newCount.merge} />
        <CountTile label={strings.duplicates} count={preview.duplicateCount} />
        <CountTile label={strings.hidden} count={preview.hiddenCount} />
      </View>
      {preview.skippedCount > 0 && (
        <Notice
          tone="warning"
          message={strings.formatSkipped(preview.skippedCount)}
        />
      )}
      {overLimitMessage !== '' && (
        <Notice tone="warning" title={listFull} message={overLimitMessage} />
      )}
      {!hasUsableEntries && (
        <Notice tone="info" message={strings.nothingUsable} />
      )}
      {hasUsableEntries && modeHelp !== '' && (
        <AppText variant="caption" color="secondaryText">
          {modeHelp}
        </AppText>
      )}
      <ButtonRow>
        <Button
          variant="danger"
          label={strings.replace}
          disabled={!hasUsableEntries}
          onPress={() => onConfirm('replace')}
        />
        <Button
          label={strings.merge}
          disabled={!hasUsableEntries}
          onPress={() => onConfirm('merge')}
        />
      </ButtonRow>
    </BottomSheet>
  );
}

function joinSentences(sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
