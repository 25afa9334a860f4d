import type { Language } from '@kelok/core';

import en from './texts/en.json';
import fil from './texts/fil.json';
import id from './texts/id.json';
import ms from './texts/ms.json';
import th from './texts/th.json';
import vi from './texts/vi.json';

export type PageTexts = typeof en;

export const PAGE_TEXTS: Record<Language, PageTexts> = { en, id, th, vi, fil, ms };
