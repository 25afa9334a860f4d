import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';

import { expect, onTestFinished } from 'vitest';

import { findFreePort } from '../../../dev/server/findFreePort';
import { startTestProcess, waitForPort } from './processes';

// From Debian's kannel and kannel-extras packages.
const BEARERBOX_PATH = '/usr/sbin/bearerbox';
const SMSBOX_PATH = '/usr/sbin/smsbox';
const FAKESMSC_PATH = '/usr/lib/kannel/test/fakesmsc';

/** fakesmsc logs a single part as `text <text>`, and one of several as `udh <header> data <bytes>`. */
function parseParts(output) {
  return [
    ...output.matchAll(/Got message \d+: <\S+ (\S+) (?:text (.*)|udh \S+ data (\S+))>$/gm),
  ].map(([, to, text, data]) => ({ to, text, bytes: data && unescapeBuffer(data, true) }));
}

/** Runs Kannel on the sample configuration, with free ports and no link to a carrier. */
export async function startKannel(sendsmsPort) {
  const directory = mkdtempSync(join(tmpdir(), 'kelok-kannel-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const [adminPort, boxPort, smscPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const configPath = join(directory, 'kannel.conf');
  const spoolDirectory = join(directory, 'spool');
  mkdirSync(spoolDirectory);
  writeFileSync(
    configPath,
    readFileSync('server/kannel.sample.conf', 'utf8')
      .replace('13000', adminPort)
      .replace('13001', boxPort)
      .replace('13002', smscPort)
      .replace('13013', sendsmsPort)
      .replace('/var/spool/kannel', spoolDirectory),
  );
  const bearerbox = await startTestProcess(BEARERBOX_PATH, [configPath]);
  // The carrier's port is open by this line of the log; the box port is opened by another thread.
  await expect.poll(bearerbox.getOutput).toContain('Start-up done');
  await waitForPort(boxPort);
  const smsbox = await startTestProcess(SMSBOX_PATH, [configPath]);
  await expect.poll(smsbox.getOutput).toContain('Connected to bearerbox');

  return {
    /** Returns a function that lists the message parts that the carrier has received. */
    async connectCarrier() {
      const fakesmsc = await startTestProcess(FAKESMSC_PATH, [
        '-H',
        '127.0.0.1',
        '-r',
        smscPort,
        '-m',
        '0',
        '1 2 text unused',
      ]);
      await expect.poll(bearerbox.getOutput).toContain('Fakesmsc client connected');
      return () => parseParts(fakesmsc.getOutput());
    },
  };
}
