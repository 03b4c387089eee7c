// Verifies autolinking and Codegen for every native dependency. Requires no platform SDK.
import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { runNodeScript } from './runNodeScript';

type Platform = 'ios' | 'android';

const NATIVE_SOURCE_PATTERNS = { ios: /^(ios|apple|.+\.podspec)$/, android: /^android$/ };

function listNativeDependencies(platform: Platform): string[] {
  // The Podfile and Gradle link react-native itself explicitly.
  const packageNames = Object.keys(dependencies).filter(name => name !== 'react-native');
  return packageNames.filter(name =>
    readdirSync(`node_modules/${name}`).some(entry => NATIVE_SOURCE_PATTERNS[platform].test(entry)),
  );
}

function runAutolinking(command: string, platform: string): string {
  return runNodeScript('expo/bin/autolinking', [command, '--json', `--platform=${platform}`]);
}

function checkAutolinking(platform: Platform, packageNames: string[], autolinkingJson: string) {
  const config: Record<'project' | 'dependencies', Record<string, unknown>> = JSON.parse(autolinkingJson);
  const expoConfig: { modules: { packageName: string }[] } = JSON.parse(
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  );
  assert(config.project[platform], `Autolinking found no ${platform} project.`);

  for (const name of packageNames) {
    const isExpoModule = expoConfig.modules.some(({ packageName }) => packageName === name);
    assert(isExpoModule || name in config.dependencies, `${name} is not autolinked for ${platform}.`);
  }
}

function checkCodegen(platform: Platform, packageNames: string[], autolinkingJson: string) {
  const outputDirectory = path.resolve('dist/codegen', platform);
  // Codegen reads its library list from this directory, as it does during `pod install`.
  const autolinkingDirectory = path.join(outputDirectory, 'build/generated/autolinking');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(autolinkingDirectory, { recursive: true });
  writeFileSync(path.join(autolinkingDirectory, 'autolinking.json'), autolinkingJson);

  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);

  const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const outputNames = new Set(outputPaths.map(outputPath => path.parse(outputPath).name));
  for (const name of packageNames) {
    const { codegenConfig }: { codegenConfig?: { name: string } } = JSON.parse(
      readFileSync(`node_modules/${name}/package.json`, 'utf8'),
    );
    if (codegenConfig) {
      assert(outputNames.has(codegenConfig.name), `Codegen generated no ${platform} code for ${name}.`);
    }
  }
}

for (const platform of ['ios', 'android'] as const) {
  const packageNames = listNativeDependencies(platform);
  const autolinkingJson = runAutolinking('react-native-config', platform);
  checkAutolinking(platform, packageNames, autolinkingJson);
  checkCodegen(platform, packageNames, autolinkingJson);
  console.log(`${platform}: autolinking and Codegen resolve for ${packageNames.length} native dependencies`);
}
