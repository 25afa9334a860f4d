import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeShareSheet, SharedItem } from '../fakes/FakeShareSheet';

const MAX_ITEM_COUNT = 5;

function SharedItemLink({ name, mimeType, content }: SharedItem): ReactNode {
  if ('storedPath' in content) return `${name} (${content.storedPath})`;
  if ('text' in content && name === null) return content.text;
  const href =
    'text' in content ? `data:${mimeType},${encodeURIComponent(content.text)}` : content.imageUri;
  return (
    <a href={href} download={name}>
      {name}
    </a>
  );
}

export function SharedItemsSection({ shareSheet }: { shareSheet: FakeShareSheet }): ReactNode {
  const { items } = useStore(shareSheet.store);
  return (
    <section>
      <h2>Share sheet</h2>
      {items.length === 0 && <p>Nothing yet.</p>}
      {items
        .slice(-MAX_ITEM_COUNT)
        .reverse()
        .map((item, index) => (
          <p key={index}>
            <SharedItemLink {...item} />
          </p>
        ))}
    </section>
  );
}
