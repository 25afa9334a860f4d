import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '../../account';
import { ALERT_TEMPLATES } from '../alertTemplates';

describe.each(LANGUAGES)('%s', (language) => {
  test.each([
    ['formatOverdue', ['sari', '16.18750,108.13110', '18:30']],
    ['formatCheckInEnd', ['sari']],
    ['formatExtension', ['sari', '18:30']],
    ['formatPositionAge', ['12 min']],
    ['formatResolution', ['sari']],
  ])('%s includes every argument', (name, values) => {
    const text = ALERT_TEMPLATES[language][name](...values);

    expect(values.filter((value) => !text.includes(value))).toEqual([]);
  });
});
