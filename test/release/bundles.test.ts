import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './prebuild';

const OUTPUT_DIRECTORY = 'dist';
const EXPORT_TIMEOUT_MS = 15 * 60_000;

type PlatformFiles = { bundle: string; assets: { path: string }[] };

function readOutput(relativePath: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getPlatformFiles(): Record<string, PlatformFiles> {
  return readOutput('metadata.json').fileMetadata;
}

function formatTotalSize(relativePaths: string[]) {
  const sizes = [...new Set(relativePaths)].map(
    (name) => statSync(path.join(OUTPUT_DIRECTORY, name)).size,
  );
  return `${(sizes.reduce((total, size) => total + size) / 1e6).toFixed(2)} MB`;
}

beforeAll(async () => {
  const options = ['--output-dir', OUTPUT_DIRECTORY, '--dump-assetmap', '--source-maps'];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.unshift('--no-bytecode');
  await runExpo(['export', ...options], process.cwd());

  for (const [platform, { bundle, assets }] of Object.entries(getPlatformFiles())) {
    const assetSize = formatTotalSize(assets.map((asset) => asset.path));
    process.stdout.write(`${platform}: bundle ${formatTotalSize([bundle])}, assets ${assetSize}\n`);
  }
}, EXPORT_TIMEOUT_MS);

it.each(['ios', 'android'])('bundles the app for %s without development code', (platform) => {
  const sources: string[] = readOutput(`${getPlatformFiles()[platform].bundle}.map`).sources;
  const developmentPattern = /^\/(dev|scripts|test|node_modules\/(maplibre-gl|react-native-web))\//;

  expect(sources).toContain('/app/App.tsx');
  expect(sources.filter((source) => developmentPattern.test(source))).toEqual([]);
});

it('ships only the fonts and the icon set in use', () => {
  const assets = Object.values<{ name: string; type: string }>(readOutput('assetmap.json'));
  const fontNames = assets.filter(({ type }) => type === 'ttf').map(({ name }) => name);

  expect(fontNames.sort()).toEqual([
    'BarlowSemiCondensed_600SemiBold',
    'Barlow_500Medium',
    'Barlow_600SemiBold',
    'Barlow_700Bold',
    'MaterialCommunityIcons',
  ]);
});
