import type { Option } from '@crm/domain/estimates/content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';

export interface Columns {
  options: readonly Option[];
  /** The option whose column is tinted. */
  highlightedId: string | null;
}

interface BandProps extends Columns {
  /** Stands above the cells, across all of them. */
  title?: string;
  heads?: boolean;
  renderCell: (option: Option, column: number) => ReactNode;
}

/** One row of the comparison. Its name spans the row, since a phone has no room for a fourth column. */
export function Band({ options, highlightedId, title, heads, renderCell }: BandProps) {
  const styles = useStyles();
  return (
    <View role="rowgroup">
      {title ? (
        <View role="row">
          <Text role="rowheader" variant="label" color="muted" style={styles.title}>
            {title}
          </Text>
        </View>
      ) : null}
      <View role="row" style={styles.row}>
        {options.map((option, column) => (
          <View
            key={option.id}
            role={heads ? 'columnheader' : 'cell'}
            style={[styles.cell, option.id === highlightedId && styles.highlighted]}
          >
            {renderCell(option, column)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  title: { paddingHorizontal: space.md, paddingVertical: space.xs, backgroundColor: colors.fill },
  row: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0, paddingHorizontal: 6 },
  highlighted: { backgroundColor: colors.brandSoft },
}));
