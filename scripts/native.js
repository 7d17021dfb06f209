// The phone bundles catch imports that only the web accepts. Hermes has no bytecode compiler for Linux on Arm.
import { EXPO, EXPO_ENV, fromRoot, runNode } from './steps.js';

const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
await runNode(
  [EXPO, 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/native', ...bytecode],
  {
    cwd: fromRoot('apps/mobile'),
    env: EXPO_ENV,
  },
);
