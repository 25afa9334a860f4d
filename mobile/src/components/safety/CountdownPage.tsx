import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeepAwake } from '@/components/ui/KeepAwake';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';
import { CORNER, GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { CountdownRing } from './CountdownRing';

interface CountdownPageProps {
  deadlineMs: number;
  isRehearsal?: boolean;
  onCancel: () => void;
  onSend: () => void;
}

export function CountdownPage({
  deadlineMs,
  isRehearsal = false,
  onCancel,
  onSend,
}: CountdownPageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const count = useEmergencyContacts()?.length;
  const title = t('safety.countdown.title');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function getExplanation(): string {
    if (isRehearsal) return t('safety.rehearsal.explanation');
    if (count === undefined) return t('safety.countdown.notificationBody');
    return count === 0
      ? t('safety.countdown.noContacts')
      : t('safety.countdown.explanation', { count });
  }

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <KeepAwake />
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View>
          <Typography variant="eyebrow" color="onEmergency" align="center">
            {t(isRehearsal ? 'safety.rehearsal.eyebrow' : 'safety.kinds.crash')}
          </Typography>
          <Typography variant="title" color="onEmergency" align="center" role="heading">
            {title}
          </Typography>
        </View>
        <CountdownRing deadlineMs={deadlineMs} />
        <Typography variant="input" color="onEmergency" align="center" style={styles.explanation}>
          {getExplanation()}
        </Typography>
      </ScrollView>
      <View style={styles.actions}>
        <Touchable
          label={t('safety.countdown.cancel')}
          onPress={onCancel}
          style={[styles.button, styles.cancel, isNarrow && styles.narrowCancel]}
        >
          <Typography variant={isNarrow ? 'heading' : 'title'} color="ink" align="center">
            {t('safety.countdown.cancel')}
          </Typography>
        </Touchable>
        <Touchable label={t('safety.countdown.sendNow')} onPress={onSend} style={styles.button}>
          <Typography variant="largeStrong" color="onEmergency" align="center">
            {t('safety.countdown.sendNow')}
          </Typography>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.emergency },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACE.x4,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x3,
  },
  explanation: { maxWidth: 300 },
  actions: { gap: SPACE.x4, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  button: {
    justifyContent: 'center',
    minHeight: TARGET_SIZE.glove,
    paddingHorizontal: SPACE.x3,
    paddingVertical: SPACE.x2,
    borderWidth: 1,
    borderColor: colors.onEmergency,
    borderRadius: CORNER.sheet,
  },
  cancel: { minHeight: 112, backgroundColor: colors.onEmergency },
  narrowCancel: { minHeight: 88 },
}));
