import { LANGUAGES, type Language } from '@kelok/core';

import { calculateSha256 } from '../../../cryptography';
import { html, type Markup } from '../../../http/html';
import { PAGE_STYLES } from './pageStyles';
import { PAGE_TEXTS } from './pageTexts';

const REFRESH_INTERVAL_S = 60;
const STYLE_ELEMENT: Markup = { source: `<style>${PAGE_STYLES}</style>` };
const STYLE_HASH = calculateSha256(PAGE_STYLES).toString('base64');

export const PAGE_HEADERS = {
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; img-src data:; base-uri 'none'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow',
};

interface DocumentOptions {
  language: Language;
  refreshes: boolean;
}

function renderLanguageLinks(currentLanguage: Language): Markup[] {
  return LANGUAGES.map((language) => {
    const isCurrent = String(language === currentLanguage);
    return html`<a href="?lang=${language}" lang="${language}" aria-current="${isCurrent}">
      ${PAGE_TEXTS[language].languageName}
    </a>`;
  });
}

/** The title and description are fixed, because chat apps keep a link's preview for good. */
export function renderDocument(main: Markup, { language, refreshes }: DocumentOptions): string {
  const { pageTitle } = PAGE_TEXTS[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="description" content="${pageTitle}" />
        ${refreshes && html`<meta http-equiv="refresh" content="${REFRESH_INTERVAL_S}" />`}
        <title>${pageTitle} · Kelok</title>
        <link rel="icon" href="data:," />
        ${STYLE_ELEMENT}
      </head>
      <body>
        ${main}
        <footer><nav>${renderLanguageLinks(language)}</nav></footer>
      </body>
    </html>`.source;
}
