import type { CrashReport } from '@/types/feedback';

// Together these keep a stack under the server's limit of 16,000 characters.
const MAX_FRAME_COUNT = 50;
const MAX_FRAME_LENGTH = 300;

/** Hermes writes "at functionName (address at /path/main.jsbundle:1:2345)". */
const FRAME_PATTERN = /^\s+at ([\w$.<>?[\] ]+) \(.*?([\w.-]+):(\d+:\d+)\)$/;
const ERROR_NAME_PATTERN = /^\w{1,80}$/;

type AppBuild = { appVersion: string; osName: string; osVersion: string };

/** Drops the directory, which on iOS contains an identifier of the installation. */
function sanitizeFrame(line: string): string[] {
  const match = FRAME_PATTERN.exec(line);
  if (!match) return [];
  const [, functionName, fileName, position] = match;
  return [`at ${functionName} (${fileName}:${position})`.slice(0, MAX_FRAME_LENGTH)];
}

function sanitizeStack({ message, stack = '' }: Error): string {
  // The stack starts with the message, whose later lines could have the form of a frame.
  const frameLines = stack.split('\n').slice(message.split('\n').length);
  return frameLines.flatMap(sanitizeFrame).slice(0, MAX_FRAME_COUNT).join('\n');
}

/** Omits the error's message and any other thrown value: they can quote pin text or coordinates. */
export function buildCrashReport(thrownValue: unknown, build: AppBuild): CrashReport {
  const error = thrownValue instanceof Error ? thrownValue : null;
  return {
    appVersion: build.appVersion,
    platform: `${build.osName} ${build.osVersion}`,
    errorName: error && ERROR_NAME_PATTERN.test(error.name) ? error.name : 'UnknownError',
    stack: error ? sanitizeStack(error) : '',
  };
}
