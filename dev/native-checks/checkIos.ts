import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { LANGUAGES } from '@forcella/core/model/language';
import mobilePackage from '@forcella/mobile/package.json';
import plist from 'plist';
import xcode from 'xcode';
import { z } from 'zod';
import { findFiles, IOS_SOURCE_DIRECTORY, readText } from './mobileProject';

const infoSchema = z.looseObject({
  UIAppFonts: z.array(z.string()),
  UIBackgroundModes: z.tuple([z.literal('audio'), z.literal('location')]),
  NSLocationTemporaryUsageDescriptionDictionary: z.record(z.string(), z.string()),
});

const readPropertyList = (fileName: string) =>
  plist.parse(readText(path.join(IOS_SOURCE_DIRECTORY, fileName)));

export function checkSwift(): void {
  registerDynamicLanguage({ swift });
  for (const filePath of findFiles(IOS_SOURCE_DIRECTORY, /\.swift$/)) {
    const error = parse('swift', readText(filePath))
      .root()
      .find({ rule: { kind: 'ERROR' } });
    if (error) assert.fail(`${filePath}:${error.range().start.line + 1} has a syntax error`);
  }
}

export function checkXcodeProject(): void {
  const project = xcode.project(`${IOS_SOURCE_DIRECTORY}.xcodeproj/project.pbxproj`).parseSync();
  assert.equal(project.getBuildProperty('MARKETING_VERSION'), mobilePackage.version);

  for (const reference of Object.values(project.pbxFileReferenceSection())) {
    const relativePath = typeof reference === 'string' ? '' : reference.path.replaceAll('"', '');
    // The other references are build products and files of CocoaPods.
    if (!/^(Forcella|\.\.)\//.test(relativePath)) continue;
    assert(
      existsSync(path.join(IOS_SOURCE_DIRECTORY, '..', relativePath)),
      `${relativePath} does not exist`,
    );
  }

  const buildFiles = [
    ...project.pbxSourcesBuildPhaseObj().files,
    ...project.pbxResourcesBuildPhaseObj().files,
  ];
  const fonts = infoSchema.parse(readPropertyList('Info.plist')).UIAppFonts;
  for (const filePath of [
    ...findFiles(IOS_SOURCE_DIRECTORY, /\.(mm|strings|swift|xcassets|xcprivacy)$/),
    ...fonts,
  ]) {
    const isBuilt = buildFiles.some(({ comment }) =>
      comment.startsWith(`${path.basename(filePath)} in `),
    );
    assert(isBuilt, `${filePath} is in no build phase`);
  }
}

export function checkPropertyLists(): void {
  z.object({ NSPrivacyTracking: z.literal(false) }).parse(
    readPropertyList('PrivacyInfo.xcprivacy'),
  );
  const info = infoSchema.parse(readPropertyList('Info.plist'));
  const expectedKeys = [
    ...Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
  ];
  for (const language of LANGUAGES) {
    const strings = readText(
      path.join(IOS_SOURCE_DIRECTORY, `${language}.lproj/InfoPlist.strings`),
    );
    for (const key of expectedKeys) {
      assert(
        new RegExp(`^"${key}" = "[^"]+";$`, 'm').test(strings),
        `${key} has no text in language ${language}`,
      );
    }
  }
}
