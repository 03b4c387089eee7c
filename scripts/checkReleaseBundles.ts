// Builds both release bundles as Hermes bytecode, and verifies their contents and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { runNodeScript } from './runNodeScript';

const ENTRY_FILE = 'index.ts';
// Detects growth. The target is 6 MB, and docs/performance.md explains why the bundles exceed it.
const MAX_BYTECODE_MEGABYTES = 8;
const BYTES_PER_MEGABYTE = 1_000_000;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string, bundlePath: string) {
  runNodeScript('expo/bin/cli', [
    'export:embed',
    `--entry-file=${ENTRY_FILE}`,
    `--platform=${platform}`,
    '--dev=false',
    // Xcode and Gradle also pass unminified source to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function checkBundleSources(sourceMapPath: string) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // A change in Metro's path format would otherwise disable the dev/ check without an error.
  assert(sources.includes(`/${ENTRY_FILE}`), `${sourceMapPath} does not list /${ENTRY_FILE}.`);
  const devSources = sources.filter(source => source.startsWith('/dev/'));
  assert(devSources.length === 0, `${sourceMapPath} lists modules from dev/: ${devSources.join(', ')}`);
}

function compileBytecode(bundlePath: string, bytecodePath: string) {
  const hermescPath = require.resolve(`hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`);
  const releaseFlags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  execFileSync(hermescPath, [...releaseFlags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}

function checkBytecodeSize(platform: string, bytecodePath: string) {
  const megabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  assert(megabytes <= MAX_BYTECODE_MEGABYTES, `${bytecodePath} exceeds ${MAX_BYTECODE_MEGABYTES} MB.`);
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join('dist/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  checkBundleSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);
  checkBytecodeSize(platform, bytecodePath);
}
