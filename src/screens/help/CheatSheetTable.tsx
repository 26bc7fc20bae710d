import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useStrings } from '../../hooks/useStrings';
import { helpStrings } from '../../localization/strings/help';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADII, SPACING } from '../../styles/tokens';
import type { CheatSheetRow } from './cheatSheet';

const COLUMNS = ['latin', 'output', 'example'] as const;
const MAX_LISTED_COUNT = 3;

/** Shows the ten digits as 0–9. */
function abbreviateRange(texts: string[]): string[] {
  return texts.length > MAX_LISTED_COUNT
    ? [`${texts[0]}–${texts[texts.length - 1]}`]
    : texts;
}

interface TableRowProps {
  row: CheatSheetRow;
}

function TableRow({ row }: TableRowProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(helpStrings);
  return (
    <View role="row" accessible style={[styles.row, styles.bodyRow]}>
      <View role="cell" style={[styles.latinColumn, styles.spellings]}>
        {abbreviateRange(row.spellings).map(spelling => (
          <View key={spelling} style={styles.keycap}>
            <AppText variant="button" color="accent">
              {spelling}
            </AppText>
          </View>
        ))}
      </View>
      <View role="cell" style={styles.outputColumn}>
        {row.outputs.length > 0 ? (
          <AppText variant="word">
            {abbreviateRange(row.outputs).join('  ')}
          </AppText>
        ) : (
          <AppText color="secondaryText">{strings.syllableBreak}</AppText>
        )}
      </View>
      <View role="cell" style={styles.exampleColumn}>
        <AppText>{row.exampleWord}</AppText>
        <AppText variant="caption" color="secondaryText">
          {row.exampleSpelling}
        </AppText>
      </View>
    </View>
  );
}

const MemoizedTableRow = memo(TableRow);

interface CheatSheetTableProps {
  title: string;
  rows: CheatSheetRow[];
}

export function CheatSheetTable({
  title,
  rows,
}: CheatSheetTableProps): ReactElement | null {
  const styles = useStyles();
  const strings = useStrings(helpStrings);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <View role="table" aria-label={title}>
        <View style={styles.row}>
          {COLUMNS.map(column => (
            <AppText
              key={column}
              role="columnheader"
              variant="badge"
              color="secondaryText"
              style={styles[`${column}Column`]}
            >
              {strings.columns[column]}
            </AppText>
          ))}
        </View>
        {rows.map(row => (
          <MemoizedTableRow key={row.spellings[0]} row={row} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  latinColumn: { flex: 3 },
  outputColumn: { flex: 3 },
  exampleColumn: { flex: 4 },
  spellings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  keycap: {
    alignItems: 'center',
    minWidth: 28,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: colors.accentSurface,
  },
}));
