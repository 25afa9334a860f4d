import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { CORNER, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export const TONES = {
  neutral: { surface: 'control', content: 'textSubtle' },
  info: { surface: 'accentSurface', content: 'accent' },
  success: { surface: 'statusOkSurface', content: 'statusOk' },
  warning: { surface: 'highlightSurface', content: 'text' },
  highlight: { surface: 'highlight', content: 'onHighlight' },
  error: { surface: 'statusErrorSurface', content: 'statusError' },
} satisfies Record<string, { surface: ColorRole; content: ColorRole }>;
export type Tone = keyof typeof TONES;

interface NoticeProps {
  /** `highlight` is for badges: body text and links lack contrast on it. */
  tone: Exclude<Tone, 'highlight'>;
  icon: IconName;
  title?: string;
  message: string;
  /** Compact link buttons. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ tone, icon, title, message, children, style }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { surface, content } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[surface] }, style]}
    >
      <Icon name={icon} size={18} color={content} />
      <View style={styles.body}>
        {!!title && <Typography variant="captionStrong">{title}</Typography>}
        <Typography variant="caption">{message}</Typography>
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.x3, padding: SPACE.x3, borderRadius: CORNER.control },
  body: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.x2,
    marginLeft: -SPACE.x2,
    marginBottom: -SPACE.x2,
  },
});
