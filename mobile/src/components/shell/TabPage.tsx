import type { ReactNode } from 'react';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { SosButton } from '@/components/safety/SosButton';
import { OwnProfileButton } from '@/components/profile/OwnProfileButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

interface TabPageProps {
  eyebrow: string;
  title: string;
  children: ReactNode;
}

/** The frame of each of the five tabs. */
export function TabPage({ eyebrow, title, children }: TabPageProps): ReactNode {
  const actions = (
    <>
      <SosButton />
      <NotificationBell />
      <OwnProfileButton />
    </>
  );
  return (
    <Page safeEdges="top">
      <PageHeader isRoot eyebrow={eyebrow} title={title} actions={actions} />
      <OfflineNotice />
      {children}
    </Page>
  );
}
