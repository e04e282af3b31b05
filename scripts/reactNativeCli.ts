import { execFileSync } from 'node:child_process';
import type { PlatformName } from 'src/types/device';

export const PLATFORMS: PlatformName[] = ['ios', 'android'];

/** Returns the command's standard output, and throws when it fails. */
export function runReactNativeCli(
  args: string[],
  env: Record<string, string> = {},
): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      encoding: 'utf8',
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}
