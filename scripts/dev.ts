// Starts the development server, then Metro: for the browser preview, or with --phone for a device.
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

const POLL_INTERVAL_MS = 250;

const { values: options } = parseArgs({
  options: {
    phone: { type: 'boolean', default: false },
    'api-port': { type: 'string', default: '8000' },
    'app-port': { type: 'string', default: '8081' },
  },
});

const children: ChildProcess[] = [];
let isStopping = false;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPortIsFree(optionName: 'api-port' | 'app-port'): Promise<void> {
  const port = options[optionName];
  const probe = createServer().listen(Number(port), '127.0.0.1');
  await once(probe, 'listening').catch(() =>
    exitWithError(`Port ${port} is in use. Choose another: npm run dev -- --${optionName} PORT`),
  );
  await once(probe.close(), 'close');
}

async function checkPrerequisites(): Promise<void> {
  if (spawnSync('poetry', ['--version']).error) {
    exitWithError('Poetry is not installed. See https://python-poetry.org/docs/#installation');
  }
  if (!existsSync('server/.venv/bin/pinward')) {
    exitWithError("The server's packages are not installed. Run: poetry -C server install");
  }
  await checkPortIsFree('api-port');
  await checkPortIsFree('app-port');
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? exitWithError('No network address that a phone could reach.');
}

function stopChildren(): void {
  if (isStopping) return;
  isStopping = true;
  children.forEach((child) => child.kill('SIGTERM'));
}

/** When one child exits, the others are stopped. */
function addChild(child: ChildProcess): void {
  children.push(child);
  child.on('exit', (exitCode) => {
    if (isStopping) return;
    process.exitCode = exitCode ?? 1;
    stopChildren();
  });
}

async function waitForApi(apiUrl: string): Promise<void> {
  // The request fails until the server has imported the sample region and listens.
  while (!isStopping && !(await fetch(`${apiUrl}/health`).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function startServer(): void {
  const host = options.phone ? '0.0.0.0' : '127.0.0.1';
  const command = ['python', '-m', 'dev', '--host', host, '--port', options['api-port']];
  // In its own process group the server gets one signal per Ctrl-C; a second would skip cleanup.
  addChild(
    spawn('poetry', ['-C', 'server', 'run', ...command], {
      detached: true,
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
}

function startMetro(apiUrl: string): void {
  const target = options.phone ? ['--dev-client'] : ['dev', '--web'];
  const command = ['start', ...target, '--port', options['app-port']];
  addChild(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...command], {
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Headless mode skips the download of React Native DevTools, which a browser does not need.
        EXPO_UNSTABLE_HEADLESS: options.phone ? '0' : '1',
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    }),
  );
}

async function main(): Promise<void> {
  await checkPrerequisites();
  const apiUrl = `http://${options.phone ? getLanAddress() : '127.0.0.1'}:${options['api-port']}`;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);

  startServer();
  await waitForApi(`http://127.0.0.1:${options['api-port']}`);
  if (isStopping) return;
  console.log(`API: ${apiUrl}/health`);
  if (!options.phone) console.log(`App: http://localhost:${options['app-port']}`);
  startMetro(apiUrl);
}

void main();
