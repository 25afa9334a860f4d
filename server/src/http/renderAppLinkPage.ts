import type { Language } from '@kelok/core';

import { html, type Markup } from './html';

const BUTTON_LABELS: Record<Language, string> = {
  en: 'Open in Kelok',
  id: 'Buka di Kelok',
  th: 'เปิดใน Kelok',
  vi: 'Mở trong Kelok',
  fil: 'Buksan sa Kelok',
  ms: 'Buka dalam Kelok',
};

const STYLE_ELEMENT: Markup = {
  source: `<style>
  body { max-width: 22rem; margin: 16vh auto 0; padding: 0 20px; background: #12202F; color: #FFFFFF;
    font: 1rem/1.5 system-ui, sans-serif; text-align: center }
  header { color: #FFB627; font-weight: 700; letter-spacing: 0.2em }
  h1 { line-height: 1.35 }
  a { display: block; margin: 32px 0; padding: 16px; border-radius: 12px; background: #FFB627;
    color: #12202F; font-weight: 700; text-decoration: none }
  p { color: #B9C3CF }
  code { font-size: 2rem; letter-spacing: 0.1em; user-select: all }
</style>`,
};

interface AppLinkPage {
  language: Language;
  /** The route that the button opens in the app, without a leading slash. */
  appPath: string;
  title: string;
  footer: Markup;
}

/** Chat apps link an https address but not the app's own scheme, so shared links open this page. */
export function renderAppLinkPage({ language, appPath, title, footer }: AppLinkPage): string {
  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex" />
      <title>Kelok · ${title}</title>
      ${STYLE_ELEMENT}
      <header>KELOK</header>
      <h1>${title}</h1>
      <a href="kelok://${appPath}">${BUTTON_LABELS[language]}</a>
      ${footer}
    </html>`.source;
}
