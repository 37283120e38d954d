import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Row';

/** Percentage of the row that buttons share equally. The rest allows for gaps and long labels. */
const SHARED_WIDTH_PERCENT = 80;

/** Places buttons side by side, and wraps those whose labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const minWidth = `${SHARED_WIDTH_PERCENT / Children.toArray(children).length}%` as const;

  return (
    <Row isWrapping>
      {Children.map(children, (button) =>
        button ? <View style={[styles.cell, { minWidth }]}>{button}</View> : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
