import { ensureChromium } from './chromium.js';
import { APP, run } from './run.js';

ensureChromium();
run('Formatting', 'prettier --check --log-level warn .');
run('Types of the domain and the server', 'tsc -p .');
run('Types of the app', 'tsc -p apps/mobile');
run('Lint', 'eslint . --max-warnings 0', { env: { NODE_OPTIONS: '--max-old-space-size=6144' } });
run('Build', 'node scripts/build.js');
run(
  'Android and iOS bundles',
  'expo export --platform android --platform ios --no-bytecode --output-dir dist',
  { cwd: APP },
);
run('Android and iOS projects', 'expo prebuild --no-install --clean', { cwd: APP });
run('Screen tests', 'jest', { cwd: APP });
run('Domain and server tests', 'vitest run --project domain --project server');
run('Browser journeys', 'vitest run --project journeys');
