import type { Language } from '@kelok/core';

import en from './texts/en.json' with { type: 'json' };
import fil from './texts/fil.json' with { type: 'json' };
import id from './texts/id.json' with { type: 'json' };
import ms from './texts/ms.json' with { type: 'json' };
import th from './texts/th.json' with { type: 'json' };
import vi from './texts/vi.json' with { type: 'json' };

export type PageTexts = typeof en;

export const PAGE_TEXTS: Record<Language, PageTexts> = { en, id, th, vi, fil, ms };
