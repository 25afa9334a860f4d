import type { ReportTarget, RiderSummary } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockAction } from '@/components/riders/useBlockAction';
import type { ListRowProps } from '@/components/ui/ListRow';
import { MenuButton, type MenuButtonProps } from '@/components/ui/MenuButton';
import { navigateBack } from '@/lib/navigateBack';

import { ReportSheet } from './ReportSheet';

interface ReportMenuButtonProps extends Omit<MenuButtonProps, 'items'> {
  rider: RiderSummary;
  /** The rider unless given. */
  target?: ReportTarget;
}

/** Report and Block, for a page of another rider's content. A block closes the page. */
export function ReportMenuButton({
  rider,
  target,
  ...buttonProps
}: ReportMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const blockItem = useBlockAction(rider, navigateBack);
  const [isReporting, setIsReporting] = useState(false);
  const reportTarget: ReportTarget = target ?? { targetType: 'user', targetId: rider.id };
  const reportItem: ListRowProps = {
    icon: 'flag',
    label: t(`reports.titles.${reportTarget.targetType}`),
    onPress: () => setIsReporting(true),
  };

  return (
    <>
      <MenuButton {...buttonProps} items={[reportItem, blockItem]} />
      {isReporting && <ReportSheet {...reportTarget} onClose={() => setIsReporting(false)} />}
    </>
  );
}
