import { spawnSync } from 'node:child_process';

// A child process, because babel.config.js reads ENV_FILE once, when it loads.
function compileBuildConfig(envFile: string) {
  const script =
    "require('@babel/core').transformFileSync('src/adapters/buildConfig.ts').code";
  return spawnSync(process.execPath, ['--print', script], {
    env: { ENV_FILE: envFile, NODE_ENV: 'production' },
    encoding: 'utf8',
  });
}

it('inlines the values of the environment file', () => {
  const { stdout } = compileBuildConfig('.env.example');

  expect(stdout).toContain('"https://example.com/terms"');
});

it('fails the build with the name of a missing value', () => {
  const { stderr } = compileBuildConfig('.env.absent');

  expect(stderr).toMatch(
    /"FIREBASE_API_KEY" is not defined in .*\.env\.absent/,
  );
});
