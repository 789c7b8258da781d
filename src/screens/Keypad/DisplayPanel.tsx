import { Platform, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '../../components/theme/metrics';
import { keypadLineCount, keypadLineLength, type KeypadDisplay } from '../../utils/drive/keypad';

// The colours of the drive's LCD, in both themes.
const lcdColors = { backlight: '#C5D6A2', cell: '#B8CB93', foreground: '#17210F' };
const blankLines = Array<string>(keypadLineCount).fill(' '.repeat(keypadLineLength));
/** The margins of the screen, the card and the panel, on both sides. */
const horizontalInsets = 82;
const fontSizePerCellWidth = 1.25;
const maxFontSize = 28;

function describeDisplay(display: KeypadDisplay | null): string {
  if (!display) return 'Display: no reading';
  const { lines, cursor } = display;
  const text = `Display: ${lines.map((line) => line.trim()).join(', ')}`;
  return cursor ? `${text}, cursor at character ${cursor.column + 1}` : text;
}

/** The 2 x 16 characters, with the cursor's cell inverted. Null shows a blank display. */
export function DisplayPanel({ display }: { display: KeypadDisplay | null }) {
  const { width } = useWindowDimensions();
  const cellWidth = (width - horizontalInsets) / keypadLineLength;
  const fontSize = Math.min(maxFontSize, Math.floor(cellWidth * fontSizePerCellWidth));

  function renderCell(character: string, row: number, column: number) {
    const hasCursor = display?.cursor?.row === row && display.cursor.column === column;
    return (
      <View
        key={column}
        style={[styles.cell, { height: fontSize * 1.8 }, hasCursor && styles.cursor]}
      >
        {/* Sixteen cells already fill the width, so they cannot follow the system's text size. */}
        <Text
          allowFontScaling={false}
          style={[styles.character, { fontSize }, hasCursor && styles.cursorCharacter]}
        >
          {character}
        </Text>
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={describeDisplay(display)} style={styles.panel}>
      {(display?.lines ?? blankLines).map((line, row) => (
        <View key={row} style={styles.line}>
          {[...line].map((character, column) => renderCell(character, row, column))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: lcdColors.backlight,
  },
  line: { flexDirection: 'row', gap: 1 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lcdColors.cell,
  },
  cursor: { backgroundColor: lcdColors.foreground },
  character: {
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
    fontWeight: '700',
    color: lcdColors.foreground,
  },
  cursorCharacter: { color: lcdColors.backlight },
});
