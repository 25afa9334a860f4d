import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { runCommand } from '@kelok/server/runCommand';

import { findTriggerTimesMs } from '../../test/fakes/motionSamples';
import { parseMotionCsv } from './parseMotionCsv';

runCommand(() => {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error('usage: npm run -s replay:crash -- FILE.csv');

  const csv = readFileSync(resolve(process.env.INIT_CWD ?? '.', path), 'utf8');
  console.log(JSON.stringify({ triggerTimesMs: findTriggerTimesMs(parseMotionCsv(csv)) }));
});
