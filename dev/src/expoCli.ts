import {type ChildProcess, type StdioOptions, spawn} from 'node:child_process';
import {createRequire} from 'node:module';

import {projectPath} from './projectPath';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

interface ExpoCommand {
  workspace: 'app' | 'dev/preview';
  args: string[];
  env?: Record<string, string>;
  stdio: StdioOptions;
}

/** Runs Expo's CLI without its calls to expo.dev. */
export function spawnExpo({workspace, args, env, stdio}: ExpoCommand): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectPath(workspace),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
    stdio,
  });
}
