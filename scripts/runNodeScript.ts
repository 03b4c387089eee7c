import { execFileSync } from 'node:child_process';

/** Runs the module `moduleId` in a child process and returns its stdout. Throws on a nonzero exit code. */
export function runNodeScript(moduleId: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(moduleId), ...scriptArguments], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
