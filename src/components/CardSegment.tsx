import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a card, for virtualized lists, whose rows have no common parent to draw the card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return <Card style={[!isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>{children}</Card>;
}

const styles = StyleSheet.create({
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
