import { useMutation } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { PageFooter } from '@/components/ui/PageFooter';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useRecorderStatus } from '@/hooks/useActiveRide';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useErrorToast } from '@/hooks/useErrorText';
import { useLocationAccess } from '@/hooks/useLocation';
import { SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

const BUTTONS = {
  start: { icon: 'play', appearance: 'highlighted' },
  resume: { icon: 'play', appearance: 'highlighted' },
  pause: { icon: 'pause', appearance: 'filled' },
  stop: { icon: 'square', appearance: 'outlined' },
  save: { icon: 'check', appearance: 'filled' },
} as const;
type Command = keyof typeof BUTTONS;

const COMMANDS_BY_STATUS = {
  idle: ['start'],
  recording: ['pause', 'stop'],
  paused: ['resume', 'stop'],
  interrupted: ['resume', 'save'],
  stopped: ['resume', 'save'],
} satisfies Record<string, Command[]>;

interface CommandButtonsProps {
  commands: readonly Command[];
  onCommand: (command: Command) => void;
}

function CommandButtons({ commands, onCommand }: CommandButtonsProps): ReactNode {
  const { t } = useTranslation();
  const guardStyle = useDoubleTapGuard();
  const isIconAbove = useIsNarrowScreen() && commands.length > 1;
  return (
    <PageFooter style={[styles.row, guardStyle]}>
      {commands.map((command) => (
        <ActionButton
          key={command}
          {...BUTTONS[command]}
          size="glove"
          label={t(`recorder.commands.${command}`)}
          onPress={() => onCommand(command)}
          style={[styles.button, isIconAbove && styles.iconAbove]}
        />
      ))}
    </PageFooter>
  );
}

export function RecorderControls(): ReactNode {
  const { recorder, services } = useAccountRuntime();
  const status = useRecorderStatus();
  const { requestAccess } = useLocationAccess();

  async function runCommand(command: Command): Promise<void> {
    void impactAsync(ImpactFeedbackStyle.Heavy);
    if (command === 'pause') {
      await recorder.pause();
    } else if (command === 'start' || command === 'resume') {
      if ((await requestAccess()) !== 'granted') return;
      await recorder[command]();
      // A crash countdown is cancelled from the lock screen through its notification.
      if (command === 'start') await services.notifier.requestAccess();
    } else {
      await recorder.stop();
      router.navigate('/recorder/save');
    }
  }
  const { mutate } = useMutation({ mutationFn: runCommand, onError: useErrorToast() });

  return <CommandButtons key={status} commands={COMMANDS_BY_STATUS[status]} onCommand={mutate} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, paddingHorizontal: SPACE.x2 },
  iconAbove: { flexDirection: 'column', gap: 0, paddingBottom: SPACE.x1 },
});
