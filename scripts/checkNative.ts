// Checks the parts of the native builds that need neither platform's SDK.
import assert from 'node:assert/strict';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { PLATFORMS, runReactNativeCli } from './reactNativeCli';

const packageJson = JSON.parse(readFileSync('package.json', 'utf8'));
const xcodeProject = readFileSync(
  'ios/SnaggingAudit.xcodeproj/project.pbxproj',
  'utf8',
);

// Text by generated file name. The native billing sources depend on each one.
const EXPECTED_CODEGEN_OUTPUT = {
  'NativeBillingSpec.java': 'abstract class NativeBillingSpec',
  'SnaggingAuditSpecs-generated.mm': '@implementation NativeBillingSpecBase',
  'RCTModuleProviders.mm': '@"NativeBilling": @"RCTNativeBilling"',
};

function hasNativeCode(packageName: string): boolean {
  return readdirSync(join('node_modules', packageName)).some(
    name => name === 'android' || name.endsWith('.podspec'),
  );
}

function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runReactNativeCli(['config']));
  const packageNames = Object.keys(packageJson.dependencies)
    .filter(name => name !== 'react-native')
    .filter(hasNativeCode);
  for (const packageName of packageNames) {
    for (const platform of PLATFORMS) {
      assert(
        dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(`Autolinking: ${packageNames.length} packages on both platforms`);
}

function assertCodegenOutput(outputDirectory: string): void {
  const paths = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  for (const [fileName, expectedText] of Object.entries(
    EXPECTED_CODEGEN_OUTPUT,
  )) {
    const path = paths.find(candidate => basename(candidate) === fileName);
    assert(path, `Codegen did not write ${fileName}`);
    assert(
      readFileSync(join(outputDirectory, path), 'utf8').includes(expectedText),
      `Generated ${fileName} lacks: ${expectedText}`,
    );
  }
}

function checkCodegen(): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'snagging-codegen-'));
  try {
    runReactNativeCli([
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ]);
    assertCodegenOutput(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  console.log('Codegen: the app and its libraries on both platforms');
}

function checkXcodeFiles(): void {
  const references = xcodeProject.matchAll(
    /isa = PBXFileReference;.* path = "?([^";]+)"?; sourceTree = "<group>"/g,
  );
  const paths = Array.from(references, ([, path]) => path)
    // `pod install` creates these.
    .filter(path => !path.startsWith('Target Support Files/'));
  assert(paths.length > 0, 'The Xcode project has no file references');
  for (const path of paths) {
    assert(
      existsSync(join('ios', path)),
      `The Xcode project refers to a missing file: ${path}`,
    );
  }
  console.log(`Xcode project: ${paths.length} file references`);
}

function checkXcodeVersion(): void {
  const settings = xcodeProject.matchAll(/MARKETING_VERSION = (.+);/g);
  for (const [, version] of settings) {
    assert(
      version === packageJson.version,
      `MARKETING_VERSION=${version} differs from package.json version=${packageJson.version}`,
    );
  }
}

function checkIosFonts(): void {
  const infoPlist = readFileSync('ios/SnaggingAudit/Info.plist', 'utf8');
  const fontNames = readdirSync('src/assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  for (const fontName of fontNames) {
    assert(
      xcodeProject.includes(`${fontName} in Resources`),
      `${fontName} is not a resource of the Xcode project`,
    );
    assert(infoPlist.includes(fontName), `${fontName} is not in UIAppFonts`);
  }
}

checkAutolinking();
checkCodegen();
checkXcodeFiles();
checkXcodeVersion();
checkIosFonts();
