import { CORNER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** The outline that text fields and picker fields share. */
export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: CORNER.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.statusError },
}));
