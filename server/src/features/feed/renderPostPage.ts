import type { Language } from '@kelok/core';

import { html } from '../../http/html';
import { renderAppLinkPage } from '../../http/renderAppLinkPage';

const TEXTS: Record<Language, [title: string, hint: string]> = {
  en: ['A rider shared a post', 'You need the Kelok app to see it.'],
  id: ['Seorang rider membagikan postingan', 'Kamu perlu aplikasi Kelok untuk melihatnya.'],
  th: ['มีคนแชร์โพสต์ให้คุณ', 'ต้องใช้แอป Kelok เพื่อดูโพสต์นี้'],
  vi: ['Có người chia sẻ một bài viết', 'Bạn cần ứng dụng Kelok để xem.'],
  fil: ['May nag-share ng post', 'Kailangan mo ang Kelok app para makita ito.'],
  ms: ['Seorang penunggang berkongsi siaran', 'Anda perlukan aplikasi Kelok untuk melihatnya.'],
};

/** Posts are for members only, so the page shows nothing of one, not even whether it exists. */
export function renderPostPage(postId: string, language: Language): string {
  const [title, hint] = TEXTS[language];
  const footer = html`<p>${hint}</p>`;
  return renderAppLinkPage({ language, appPath: `post/${postId}`, title, footer });
}
