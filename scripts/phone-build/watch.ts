import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';

import { ROOT_DIRECTORY } from '../../dev/server/expo-process.ts';

const EXPECTED_PROJECT_PATTERNS = [
  /GolfWatch\.app in Embed Watch Content/,
  /SDKROOT = watchos;/,
  /INFOPLIST_KEY_WKCompanionAppBundleIdentifier = "?([\w.-]+)"?;.*PRODUCT_BUNDLE_IDENTIFIER = "?\1\.watchkitapp/s,
  /isa = PBXFileSystemSynchronizedRootGroup;.*path = watch;/s,
];

/** Asserts that the Xcode project which prebuild generated in `projectPath` builds and embeds the watch app. */
export function checkWatchTarget(projectPath: string): void {
  const [xcodeProjectPath] = globSync('ios/*/project.pbxproj', { cwd: projectPath });
  assert.ok(xcodeProjectPath, `${projectPath} has no Xcode project`);
  const xcodeProject = readFileSync(join(projectPath, xcodeProjectPath), 'utf8');
  for (const pattern of EXPECTED_PROJECT_PATTERNS)
    assert.ok(pattern.test(xcodeProject), `the Xcode project does not match ${pattern}`);
  const iconPath = join(projectPath, 'targets/watch/Assets.xcassets/AppIcon.appiconset');
  assert.ok(existsSync(iconPath), 'prebuild generated no watch icon');
  console.log('Watch: the iOS app embeds the target');
}

/** Asserts that every Swift file of the watch app is free of syntax errors. Types are not checked. */
export async function checkSwiftSyntax(): Promise<void> {
  const parser = new Parser();
  parser.setLanguage(Swift as Parser.Language);
  const paths = globSync('apps/mobile/targets/watch/*.swift', { cwd: ROOT_DIRECTORY });
  assert.notDeepEqual(paths, []);
  for (const path of paths) {
    const { rootNode } = parser.parse(readFileSync(join(ROOT_DIRECTORY, path), 'utf8'));
    const [errorNode = rootNode] = rootNode.descendantsOfType('ERROR');
    assert.ok(!rootNode.hasError, `${path} has a syntax error from line ${errorNode.startPosition.row + 1}`);
  }
  console.log(`Watch: ${paths.length} Swift files parse`);
}
