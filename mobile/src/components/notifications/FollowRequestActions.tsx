import type { RiderNotification } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerButtons } from '@/components/ui/AnswerButtons';
import { usePendingRelationships, useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { setFollowerOperation } from '@/lib/riders/relationshipOperations';

/** Either answer makes the server withdraw the notification. */
export function FollowRequestActions({
  notification: { refId: userId },
}: {
  notification: RiderNotification;
}): ReactNode {
  const { t } = useTranslation();
  const isAnswered = usePendingRelationships(setFollowerOperation).has(userId);
  const { mutate: answerRequest } = useRelationshipMutation(setFollowerOperation);
  return (
    <AnswerButtons
      acceptLabel={t('common.approve')}
      isDisabled={isAnswered}
      onAnswer={(isFollower) => answerRequest({ userId, isFollower })}
    />
  );
}
