import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Adjacent items join to look like a `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactNode {
  return (
    <Card style={[styles.item, !isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 0 },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
