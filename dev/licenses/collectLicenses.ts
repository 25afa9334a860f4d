import { existsSync, readdirSync, readFileSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

/** Packages that the app's libraries depend on for building, testing or the web. None is shipped. */
const UNSHIPPED_PATTERN =
  /^(@types\/|@babel\/(?!runtime$)|babel-|@expo\/(cli|config|fingerprint|image-utils|metro(?!-runtime)|prebuild-config|local-build)|@react-native\/(codegen|community-cli-plugin|gradle-plugin|metro-)|metro-(?!runtime)|@testing-library\/|@radix-ui\/|jest-|(expo-modules-autolinking|html2canvas|meow|vaul|yargs|commander|hermes-compiler|tinyglobby)$)/;
const COPYRIGHT_PATTERN = /^[ \t#*]*(?:Copyright\s+(?:\(c\)|©|\d)|©).*$/gim;

interface Manifest {
  name: string;
  private?: boolean;
  license?: string;
  dependencies?: Record<string, string>;
}

interface PackageLicense {
  name: string;
  license: string;
  copyright: string;
  text: string;
}

interface LicenseGroup {
  license: string;
  text: string;
  notices: { packageNames: string; copyright: string }[];
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** `require.resolve` cannot do this, because many packages do not export their package.json. */
function resolvePackageDirectory(name: string, dependentDirectory: string): string {
  const searchPaths = createRequire(join(dependentDirectory, 'index.js')).resolve.paths(`${name}/`);
  const directory = searchPaths?.map((path) => join(path, name)).find((path) => existsSync(path));
  if (!directory) throw new Error(`${name}, required by ${dependentDirectory}, is not installed`);
  return realpathSync(directory);
}

function listPackageDirectories(appDirectory: string): string[] {
  const directories = new Set([appDirectory]);
  // The iteration also visits the directories that it adds.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (!UNSHIPPED_PATTERN.test(name)) directories.add(resolvePackageDirectory(name, directory));
    }
  }
  return [...directories].filter((directory) => !readManifest(directory).private);
}

function readPackageLicense(directory: string): PackageLicense {
  const { name, license = name } = readManifest(directory);
  const fullText = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
    .join('\n\n');
  const copyrightLines = (fullText.match(COPYRIGHT_PATTERN) ?? []).map((line) => line.trim());
  const paragraphs = fullText
    .replace(COPYRIGHT_PATTERN, '')
    .trim()
    .split(/\n\s*\n/);
  return {
    name,
    license,
    copyright: [...new Set(copyrightLines)].join('\n'),
    text: paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n'),
  };
}

/** Returns the groups with the largest first. */
function groupPackages(
  packages: PackageLicense[],
  field: keyof PackageLicense,
): [value: string, packages: PackageLicense[]][] {
  const groups = new Map<string, PackageLicense[]>();
  for (const item of packages) groups.set(item[field], [...(groups.get(item[field]) ?? []), item]);
  return [...groups].sort(([, a], [, b]) => b.length - a.length);
}

/** Lists the app's direct and indirect dependencies, with each licence's most common text once. */
export function collectLicenses(appDirectory: string): LicenseGroup[] {
  const packages = listPackageDirectories(appDirectory)
    .map(readPackageLicense)
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
  return groupPackages(packages, 'license').map(([license, licensed]) => ({
    license,
    text: groupPackages(licensed, 'text').find(([text]) => text !== '')?.[0] ?? '',
    notices: groupPackages(licensed, 'copyright').map(([copyright, owned]) => ({
      packageNames: [...new Set(owned.map(({ name }) => name))].join(', '),
      copyright,
    })),
  }));
}
