import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BYTECODE_BYTE_COUNT = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^[./]*((mobile|server)\/)?(dev|test|bench)\/|react-native-web/;

function checkSources(bundlePath: string, entrySuffix: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assert(
    sources.some((source) => source.endsWith(entrySuffix)),
    `the source map of ${bundlePath} does not list ${entrySuffix}`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.equal(
    developmentSources.length,
    0,
    `${bundlePath} holds ${developmentSources.join(', ')}`,
  );
}

/** Proves from their source maps that the production bundles hold no development code. */
export function checkBundles(): void {
  checkSources('server/dist/main.js', 'src/main.ts');
  for (const platform of ['android', 'ios']) {
    const directory = join('mobile/dist/_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    assert(fileName, `${directory} holds no Hermes bytecode`);
    const bundlePath = join(directory, fileName);
    checkSources(bundlePath, 'mobile/index.ts');
    const { size } = statSync(bundlePath);
    assert(
      size < MAX_BYTECODE_BYTE_COUNT,
      `${bundlePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
}
