import { formatInviteCode, type Language } from '@kelok/core';

import { html } from '../../http/html';
import { renderAppLinkPage } from '../../http/renderAppLinkPage';

const TEXTS: Record<Language, [title: string, hint: string]> = {
  en: ['You’re invited to a group', 'Or enter this code under Groups in the Kelok app.'],
  id: ['Kamu diundang ke grup', 'Atau masukkan kode ini di tab Grup aplikasi Kelok.'],
  th: ['คุณได้รับเชิญเข้ากลุ่ม', 'หรือกรอกรหัสนี้ที่แท็บกลุ่มในแอป Kelok'],
  vi: ['Bạn được mời vào một nhóm', 'Hoặc nhập mã này ở mục Nhóm trong ứng dụng Kelok.'],
  fil: ['Imbitado ka sa isang grupo', 'O ilagay ang code na ito sa Grupo sa Kelok app.'],
  ms: ['Anda dijemput ke kumpulan', 'Atau masukkan kod ini di tab Kumpulan aplikasi Kelok.'],
};

export function renderInvitePage(code: string, language: Language): string {
  const [title, hint] = TEXTS[language];
  const footer = html`<p>${hint}</p>
    <code>${formatInviteCode(code)}</code>`;
  return renderAppLinkPage({ language, appPath: `invite/${code}`, title, footer });
}
