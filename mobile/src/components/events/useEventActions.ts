import type { GroupEvent, SettableEventState } from '@kelok/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useEventMutation } from '@/hooks/queries/useEvents';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { setEventStateOperation, setParticipationOperation } from '@/lib/events/eventOperations';
import { requestConfirmation } from '@/store/confirmationStore';

export type EventAction = 'join' | 'leave' | 'start' | 'end' | 'cancel';

const NEXT_STATES = { start: 'live', end: 'ended', cancel: 'cancelled' } satisfies Record<
  string,
  SettableEventState
>;

/** Returns a function that queues an action, after a confirmation for all but joining. */
export function useEventActions({ id: eventId }: GroupEvent): (action: EventAction) => void {
  const { t } = useTranslation();
  const { positionSharing, services } = useAccountRuntime();
  const participation = useEventMutation(setParticipationOperation);
  const stateChange = useEventMutation(setEventStateOperation);

  async function runAction(action: EventAction): Promise<void> {
    if (action === 'join') {
      await participation.mutateAsync({ eventId, isParticipant: true });
      // The reminder, changes and other riders' alerts all arrive as pushes.
      await services.notifier.requestAccess();
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t(`events.confirm.${action}.title`),
      message: t(`events.confirm.${action}.message`),
      confirmLabel: t(`events.actions.${action}`),
      cancelLabel: action === 'cancel' ? t('common.back') : undefined,
      isDestructive: action !== 'start',
    });
    if (!isConfirmed) return;
    if (positionSharing.store.getState().eventId === eventId) await positionSharing.stopSharing();
    if (action === 'leave') await participation.mutateAsync({ eventId, isParticipant: false });
    else await stateChange.mutateAsync({ eventId, state: NEXT_STATES[action] });
  }

  return useMutation({ mutationFn: runAction, onError: useErrorToast() }).mutate;
}
