import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/layout';

export const COLUMN_COUNT = 2;

const CELL_PADDING = spacing.medium / 2;

/** Shared by the grid and its skeleton, so that cards replace their placeholders without moving. */
export const gridStyles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.screen - CELL_PADDING },
  cell: { flex: 1, padding: CELL_PADDING, paddingBottom: spacing.medium },
});
