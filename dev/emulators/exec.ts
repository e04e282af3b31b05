// Usage: tsx dev/emulators/exec.ts COMMAND [ARGUMENT...]
// Runs COMMAND while the Firebase emulators are running.
import { execFileSync, spawn } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { quote } from 'shell-quote';
import { PROJECT_ID } from './config';
import { UNUSED_PORT } from './environment';

/** Returns a Firebase CLI profile that makes no request to the internet. */
function createOfflineProfile(): string {
  const directory = path.resolve('.cache/firebase-profile');
  mkdirSync(`${directory}/configstore`, { recursive: true });
  writeFileSync(
    `${directory}/configstore/firebase-tools.json`,
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return directory;
}

// The emulator asks Secret Manager for any secret that this file lacks.
writeFileSync('functions/.secret.local', 'APP_STORE_PRIVATE_KEY=unused\n');

execFileSync('npm', ['run', 'bundle', '--silent', '--workspace', 'functions'], {
  stdio: 'inherit',
});

const emulators = spawn(
  'firebase',
  [
    'emulators:exec',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    '--log-verbosity=QUIET',
    quote(process.argv.slice(2)),
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      XDG_CONFIG_HOME: createOfflineProfile(),
      NO_UPDATE_NOTIFIER: '1',
      VSCODE_WEBHOOK_PORT: String(UNUSED_PORT),
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  },
);

// Ctrl-C reaches the Firebase CLI too; this process waits for its shutdown.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => emulators.kill('SIGTERM'));
emulators.on('error', error => {
  console.error(
    `Cannot run the Firebase CLI (see README.md): ${error.message}`,
  );
  process.exit(1);
});
emulators.on('exit', exitCode => process.exit(exitCode ?? 1));
