import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GUTTER, SPACE } from '@/theme/metrics';
import type { TextVariant } from '@/theme/textStyles';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { Figure } from './Figure';
import { Typography } from './Typography';

const MAX_FULL_SIZE_LENGTH = 6;

export interface FigureColumn {
  label: string;
  value: string;
  unit?: string;
}

function getFigureVariant(value: string, isNarrow: boolean): TextVariant {
  const isLong = value.length > MAX_FULL_SIZE_LENGTH;
  if (isNarrow) return isLong ? 'subheading' : 'smallFigure';
  return isLong ? 'smallFigure' : 'figure';
}

/** One edge-to-edge row of labelled figures, with rules between and beneath them. */
export function FigureColumns({ columns }: { columns: readonly FigureColumn[] }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.row}>
      {columns.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
          style={[styles.column, index > 0 && styles.ruled, index > 0 && isNarrow && styles.narrow]}
        >
          <Typography variant={isNarrow ? 'condensedLabel' : 'label'} color="textSubtle">
            {label}
          </Typography>
          <Figure value={value} unit={unit} variant={getFigureVariant(value, isNarrow)} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  column: {
    flex: 1,
    justifyContent: 'space-between',
    paddingLeft: GUTTER,
    paddingTop: SPACE.x3,
    paddingBottom: SPACE.x2,
  },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  narrow: { paddingLeft: SPACE.x3 },
}));
