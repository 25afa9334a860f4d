import type { ModerationActionSummary } from '@kelok/core';
import { useTranslation } from 'react-i18next';

/** Returns a function that names a decision and its reason, such as "Warned · Spam". */
export function useActionLabel(): (
  action: Pick<ModerationActionSummary, 'type' | 'reason'>,
) => string {
  const { t } = useTranslation();
  return ({ type, reason }) => {
    const outcome = t(`moderation.outcomes.${type}`);
    return reason ? `${outcome} · ${t(`reports.reasons.${reason}`)}` : outcome;
  };
}
