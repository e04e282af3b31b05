// Usage: npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENT...]
import { spawnSync } from 'node:child_process';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY');
  process.exit(2);
}

const { status } = spawnSync(
  'npx',
  ['playwright', 'test', '--project=screenshots', ...playwrightArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: outputDirectory },
  },
);
process.exit(status ?? 1);
