import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import type { ListTab } from './ListTab';
import { PagedList } from './PagedList';

interface TabbedListProps<Name extends string> extends Pick<
  FlashListProps<unknown>,
  'contentContainerStyle'
> {
  tabs: Record<Name, ListTab>;
  tabName: Name;
  /** Scrolls with the rows, and holds the control that changes `tabName`. */
  header: ReactElement;
  /** Refreshes the header's data together with the rows. */
  onRefresh: () => void;
}

export function TabbedList<Name extends string>({
  tabs,
  tabName,
  header,
  ...listProps
}: TabbedListProps<Name>): ReactNode {
  const { rows, ...tabProps }: ListTab = tabs[tabName];
  return (
    <PagedList
      {...listProps}
      {...tabProps}
      items={rows}
      renderItem={({ item }) => item.element}
      getItemType={() => tabName}
      ListHeaderComponent={header}
    />
  );
}
