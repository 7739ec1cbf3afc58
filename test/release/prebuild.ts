import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'constants',
  'package.json',
  'plugins',
  'react-native.config.js',
  'targets',
  'types',
];

export async function runExpo(commandArguments: string[], workingDirectory: string) {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandArguments],
    {
      cwd: workingDirectory,
      env: {
        HOME: process.env.HOME,
        PATH: process.env.PATH,
        CI: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: 'https://pinward.example.com',
        EXPO_PUBLIC_STORE_URL: 'https://pinward.example.com/download',
        APPLE_TEAM_ID: 'TESTTEAM00',
        GOOGLE_MAPS_API_KEY: 'test-maps-key',
      },
    },
  );
}

/** Jest's global setup. `expo prebuild` writes into the project, so it runs on a copy. */
export default async function runPrebuild() {
  const directory = mkdtempSync(path.join(tmpdir(), 'pinward-prebuild-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  for (const name of PREBUILD_INPUTS.filter(existsSync)) {
    cpSync(name, path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], directory);
  process.env.PREBUILD_DIRECTORY = directory;
}

/** `relativePath` is, for example, `ios/Pinward/Info.plist`. */
export function getPrebuildPath(relativePath: string) {
  return path.join(process.env.PREBUILD_DIRECTORY!, relativePath);
}

export function readPrebuildFile(relativePath: string) {
  return readFileSync(getPrebuildPath(relativePath), 'utf8');
}
