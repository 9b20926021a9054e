import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Card } from './Card';

/** A card of rows, with a divider between its direct children. */
export function ListGroup({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View
          key={row.key}
          style={index > 0 && [styles.divider, { borderColor: palette.line }]}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
  divider: { borderTopWidth: 1 },
});
