import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useNow } from '@/hooks/useNow';
import { SOS_HOLD_DURATION_MS } from '@/hooks/useSosHold';
import { useSosStore } from '@/store/sosStore';
import type { ColorRole } from '@/theme/colors';
import { CORNER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ProgressRing } from './ProgressRing';
import { RingFrame } from './RingFrame';

const FRAME_INTERVAL_MS = 33;

/** Fills from the moment that it is mounted. */
function FillingRing({ size, color }: { size: number; color: ColorRole }): ReactNode {
  const nowMs = useNow(FRAME_INTERVAL_MS);
  const [startMs] = useState(nowMs);
  return (
    <ProgressRing
      size={size}
      progress={(nowMs - startMs) / SOS_HOLD_DURATION_MS}
      color={color}
      trackColor="divider"
    />
  );
}

function startHold(hold: 'touch' | 'automatic'): void {
  if (useSosStore.getState().hold) return;
  void impactAsync(ImpactFeedbackStyle.Heavy);
  useSosStore.setState({ hold });
}

function releaseTouch(): void {
  if (useSosStore.getState().hold === 'touch') useSosStore.setState({ hold: null });
}

export function SosHoldButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hold, isTestMode } = useSosStore();
  const ringColor = isTestMode ? 'accent' : 'statusError';
  return (
    <RingFrame>
      {(size) => (
        <>
          {hold ? (
            <FillingRing size={size} color={ringColor} />
          ) : (
            <ProgressRing size={size} progress={0} color={ringColor} trackColor="divider" />
          )}
          <Touchable
            label={t(isTestMode ? 'safety.sos.sendTest' : 'safety.sos.send')}
            accessibilityHint={t('safety.sos.accessibilityHint')}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={() => startHold('automatic')}
            onAccessibilityTap={() => startHold('automatic')}
            // A shaking hand drifts.
            pressRetentionOffset={TARGET_SIZE.glove}
            onPressIn={() => startHold('touch')}
            onPressOut={releaseTouch}
            style={[styles.button, isTestMode && styles.testButton]}
          >
            <Typography
              variant="hero"
              color="onEmergency"
              style={{ fontSize: size * 0.27, lineHeight: size * 0.37 }}
            >
              {t('safety.sos.title')}
            </Typography>
            {isTestMode && (
              <Typography variant="eyebrow" color="highlight" style={styles.testLabel}>
                {t('safety.sos.testMode')}
              </Typography>
            )}
          </Touchable>
        </>
      )}
    </RingFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 22,
    borderRadius: CORNER.pill,
    backgroundColor: colors.emergency,
  },
  testButton: { backgroundColor: colors.ink },
  testLabel: { marginTop: -SPACE.x2 },
}));
