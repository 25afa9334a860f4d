import { formatInviteCode, type Language } from '@kelok/core';

const TEXTS: Record<Language, [title: string, button: string, hint: string]> = {
  en: [
    'You’re invited to a group',
    'Open in Kelok',
    'Or enter this code under Groups in the Kelok app.',
  ],
  id: [
    'Kamu diundang ke grup',
    'Buka di Kelok',
    'Atau masukkan kode ini di tab Grup aplikasi Kelok.',
  ],
  th: ['คุณได้รับเชิญเข้ากลุ่ม', 'เปิดใน Kelok', 'หรือกรอกรหัสนี้ที่แท็บกลุ่มในแอป Kelok'],
  vi: [
    'Bạn được mời vào một nhóm',
    'Mở trong Kelok',
    'Hoặc nhập mã này ở mục Nhóm trong ứng dụng Kelok.',
  ],
  fil: [
    'Imbitado ka sa isang grupo',
    'Buksan sa Kelok',
    'O ilagay ang code na ito sa Grupo sa Kelok app.',
  ],
  ms: [
    'Anda dijemput ke kumpulan',
    'Buka dalam Kelok',
    'Atau masukkan kod ini di tab Kumpulan aplikasi Kelok.',
  ],
};

/**
 * Chat apps link an https address but not the app's own scheme, so an invitation goes through this page.
 * `code` has passed `inviteCodeSchema`, and so holds letters and digits only.
 */
export function renderInvitePage(code: string, language: Language): string {
  const [title, button, hint] = TEXTS[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Kelok · ${title}</title>
<style>
  body { max-width: 22rem; margin: 16vh auto 0; padding: 0 20px; background: #12202F; color: #FFFFFF;
    font: 1rem/1.5 system-ui, sans-serif; text-align: center }
  header { color: #FFB627; font-weight: 700; letter-spacing: 0.2em }
  h1 { line-height: 1.35 }
  a { display: block; margin: 32px 0; padding: 16px; border-radius: 12px; background: #FFB627;
    color: #12202F; font-weight: 700; text-decoration: none }
  p { color: #B9C3CF }
  code { font-size: 2rem; letter-spacing: 0.1em; user-select: all }
</style>
<header>KELOK</header>
<h1>${title}</h1>
<a href="kelok://invite/${code}">${button}</a>
<p>${hint}</p>
<code>${formatInviteCode(code)}</code>
</html>`;
}
