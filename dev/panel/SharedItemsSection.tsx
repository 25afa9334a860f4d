import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FileStore } from '@/device/FileStore';

import type { FakeShareSheet, SharedItem } from '../fakes/FakeShareSheet';

const MAX_ITEM_COUNT = 5;

async function saveStoredFile(files: FileStore, path: string, name: string | null): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: await files.getUri(path),
    download: name,
  }).click();
}

function SharedItemLink({
  name,
  mimeType,
  content,
  files,
}: SharedItem & { files: FileStore }): ReactNode {
  if ('storedPath' in content) {
    return (
      <button onClick={() => void saveStoredFile(files, content.storedPath, name)}>{name}</button>
    );
  }
  if ('text' in content && name === null) return content.text;
  const href =
    'text' in content ? `data:${mimeType},${encodeURIComponent(content.text)}` : content.imageUri;
  return (
    <a href={href} download={name}>
      {name}
    </a>
  );
}

export function SharedItemsSection({
  shareSheet,
  files,
}: {
  shareSheet: FakeShareSheet;
  files: FileStore;
}): ReactNode {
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
            <SharedItemLink {...item} files={files} />
          </p>
        ))}
    </section>
  );
}
