import { Fragment, type ReactNode } from 'react';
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

/**
 * One edge-to-edge row of labelled figures, with rules between and beneath them. The labels are
 * laid out apart from the figures, which therefore share a baseline when a label or a unit wraps.
 */
export function FigureColumns({ columns }: { columns: readonly FigureColumn[] }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const divider = <View style={[styles.divider, isNarrow && styles.narrowDivider]} />;
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.labelRow}>
        {columns.map(({ label }, index) => (
          <Fragment key={label}>
            {index > 0 && divider}
            <Typography
              variant={isNarrow ? 'condensedLabel' : 'label'}
              color="textSubtle"
              style={styles.label}
            >
              {label}
            </Typography>
          </Fragment>
        ))}
      </View>
      <View style={styles.figureRow}>
        {columns.map(({ label, value, unit }, index) => (
          <Fragment key={label}>
            {index > 0 && divider}
            <View
              accessible
              role="group"
              aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
              style={styles.figure}
            >
              <Figure value={value} unit={unit} variant={getFigureVariant(value, isNarrow)} />
            </View>
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingLeft: GUTTER, borderBottomWidth: 1, borderBottomColor: colors.divider },
  labelRow: { flexDirection: 'row' },
  label: { flex: 1, paddingTop: SPACE.x3 },
  figureRow: { flexDirection: 'row', alignItems: 'baseline' },
  figure: { flex: 1, paddingBottom: SPACE.x2 },
  divider: { alignSelf: 'stretch', width: 1, marginRight: GUTTER, backgroundColor: colors.divider },
  narrowDivider: { marginRight: SPACE.x3 },
}));
