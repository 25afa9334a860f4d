import {
  createMapLink,
  findPlaceName,
  formatClockTime,
  formatCoordinates,
  formatUtcOffset,
  roundAge,
  type Language,
} from '@kelok/core';

import { html, type Markup } from '../../../http/html';
import type { RiderState, TrackingDetails, TrackingView } from '../findTrackingView';
import { PAGE_TEXTS, type PageTexts } from './pageTexts';
import { ARRIVAL_PICTURE, LOGO, NO_TRAIL_PICTURE, renderTrail } from './pictures';
import { renderDocument } from './renderDocument';

const LOW_BATTERY_PERCENT = 15;

const STATE_TONES: Record<RiderState | 'unavailable', string> = {
  waiting: 'neutral',
  riding: 'success',
  stopped: 'neutral',
  silent: 'warning',
  arrived: 'success',
  ended: 'neutral',
  overdue: 'emergency',
  alert: 'emergency',
  unavailable: 'neutral',
};

function renderFigure(label: string, value: string | number, unit: string, isLow = false): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd class="${isLow && 'low'}">${value}<small>${unit}</small></dd>
  </div>`;
}

function renderFigures(details: TrackingDetails, texts: PageTexts): Markup | null {
  const { positionAgeMs, batteryPercent, checkIn } = details;
  const figures: Markup[] = [];
  if (positionAgeMs !== null) {
    const { count, unit } = roundAge(positionAgeMs);
    figures.push(renderFigure(texts.positionAge, count, texts.ageUnits[unit]));
  }
  if (batteryPercent !== null) {
    const isLow = batteryPercent <= LOW_BATTERY_PERCENT;
    figures.push(renderFigure(texts.battery, batteryPercent, '%', isLow));
  }
  if (checkIn) {
    const time = formatClockTime(checkIn.arriveBy.getTime(), checkIn.utcOffsetMinutes);
    figures.push(renderFigure(texts.arriveBy, time, formatUtcOffset(checkIn.utcOffsetMinutes)));
  }
  return figures.length > 0 ? html`<dl>${figures}</dl>` : null;
}

function renderPosition({ position, positionAgeMs }: TrackingDetails, language: Language): Markup {
  const texts = PAGE_TEXTS[language];
  if (!position) {
    const reason = positionAgeMs === null ? texts.noPosition : texts.hiddenPosition;
    return html`<p class="note">${reason}</p>`;
  }
  const placeName = findPlaceName(position, language);
  return html`<div>
      <small>${texts.lastPosition}${placeName && ` · ${texts.near} ${placeName}`}</small>
      <h2>${formatCoordinates(position)}</h2>
    </div>
    <a class="button filled" rel="noreferrer" href="${createMapLink(position)}"
      >${texts.openMap}</a
    >`;
}

function renderDetails(details: TrackingDetails, language: Language): Markup {
  const texts = PAGE_TEXTS[language];
  const { trail, position, ambulanceNumber } = details;
  return html`${renderFigures(details, texts)}
    <section>
      ${renderTrail(trail, position, texts) ?? NO_TRAIL_PICTURE}
      ${renderPosition(details, language)}
      <a class="button call" href="tel:${ambulanceNumber}">
        ${texts.callAmbulance} · ${ambulanceNumber}
      </a>
      <small>${texts.footnote}</small>
    </section>`;
}

/** A null `view` gives a page that says only that the link has ended. */
export function renderTrackingPage(view: TrackingView | null, language: Language): string {
  const state = view?.state ?? 'unavailable';
  const { badge, title, message } = PAGE_TEXTS[language].states[state];
  const picture = state === 'arrived' ? ARRIVAL_PICTURE : NO_TRAIL_PICTURE;
  const main = html`<main class="${STATE_TONES[state]}">
    <header>
      <div class="masthead">${LOGO}<b>Kelok</b><span class="badge">${badge}</span></div>
      <h1>${title.replace('{name}', view?.username ?? '')}</h1>
      <p>${message}</p>
    </header>
    ${view?.details ? renderDetails(view.details, language) : html`<section>${picture}</section>`}
  </main>`;
  return renderDocument(main, { language, refreshes: view !== null });
}
