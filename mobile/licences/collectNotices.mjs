// Collects the licence notices of the packages that the app ships into dist/notices.json, which the
// licences screen imports. Runs after `npm install`. nativeLibraries.json lists what Gradle, CocoaPods
// and MapLibre Native bring in, with the Maven `groups` that `check-native` compares.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MOBILE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;
/** Build tools that libraries list as dependencies. None of their code is in the app. */
const TOOL_PATTERN =
  /^(@types\/|@expo\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|babel-|(commander|hermes-compiler|metro-source-map|react-devtools-core|tinyglobby|ws|yargs)$)/;
/** A package whose licence file holds the standard terms of each licence. */
const PACKAGE_NAME_BY_LICENCE = {
  'Apache-2.0': '@maplibre/mlt',
  'BSD-2-Clause': 'simplify-js',
  'BSD-3-Clause': 'pbf',
  ISC: 'flatbush',
  MIT: 'react',
};

function findPackageDirectory(name, dependentDirectory) {
  const directory = createRequire(join(dependentDirectory, 'package.json'))
    .resolve.paths(`${name}/`)
    .map((searchDirectory) => join(searchDirectory, name))
    .find((candidate) => existsSync(candidate));
  if (!directory) throw new Error(`${name} is not installed for ${dependentDirectory}`);
  return directory;
}

/** Returns the manifests of the package in `directory` and of all that it depends on. */
function collectManifests(directory, manifestByDirectory = new Map()) {
  if (manifestByDirectory.has(directory)) return manifestByDirectory;
  const manifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  manifestByDirectory.set(directory, manifest);
  for (const name of Object.keys(manifest.dependencies ?? {})) {
    if (!TOOL_PATTERN.test(name))
      collectManifests(findPackageDirectory(name, directory), manifestByDirectory);
  }
  return manifestByDirectory;
}

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function readParagraphs(path) {
  const paragraphs = readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

function readNoticeFiles(directory) {
  return readdirSync(directory)
    .filter((fileName) => NOTICE_FILE_PATTERN.test(fileName))
    .flatMap((fileName) => readParagraphs(join(directory, fileName)));
}

/** For a library that comes with no licence file: its author, and the standard terms. */
function composeNotice({ name, license, author }) {
  const copyright = `Copyright (c) ${author?.name ?? author ?? `the authors of ${name}`}`;
  const sourceName = PACKAGE_NAME_BY_LICENCE[license];
  if (!sourceName) {
    const isSpdxId = /^[\w.-]+$/.test(license ?? '');
    return isSpdxId ? [copyright, `https://spdx.org/licenses/${license}.html`] : [copyright];
  }
  const paragraphs = readNoticeFiles(findPackageDirectory(sourceName, MOBILE_DIRECTORY));
  const startPattern = license === 'Apache-2.0' ? /^TERMS AND/ : /^(Permission|Redistribution)/;
  const terms = paragraphs.slice(paragraphs.findIndex((text) => startPattern.test(text)));
  const endIndex = terms.findIndex((text) => text.startsWith('END OF TERMS'));
  return [
    copyright,
    ...terms
      .slice(0, endIndex < 0 ? undefined : endIndex)
      .map((text) => text.replace(`name of ${sourceName}`, 'name of the copyright holder')),
  ];
}

function createNotice([directory, manifest]) {
  const paragraphs = readNoticeFiles(directory);
  return {
    name: manifest.name,
    licence: manifest.license,
    paragraphs: paragraphs.length > 0 ? paragraphs : composeNotice(manifest),
  };
}

const fontNotice = {
  name: 'Comfortaa',
  licence: 'OFL-1.1',
  paragraphs: readParagraphs(join(MOBILE_DIRECTORY, 'src/assets/fonts/OFL.txt')),
};
const packageNotices = [...collectManifests(MOBILE_DIRECTORY)]
  .filter(([, manifest]) => !manifest.name.startsWith('@forcella/'))
  .map(createNotice);
const nativeNotices = JSON.parse(
  readFileSync(new URL('nativeLibraries.json', import.meta.url), 'utf8'),
).map((library) => ({
  name: library.name,
  licence: library.license,
  paragraphs: composeNotice(library),
}));
// Several versions of a package have one entry.
const noticeByName = new Map(
  [fontNotice, ...nativeNotices, ...packageNotices].map((notice) => [notice.name, notice]),
);
const notices = [...noticeByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);

mkdirSync(new URL('dist', import.meta.url), { recursive: true });
writeFileSync(new URL('dist/notices.json', import.meta.url), JSON.stringify(notices));
