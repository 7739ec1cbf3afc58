import { chunk } from 'es-toolkit';

import type { CodeKind } from '@/types/sync';

const CODE_LENGTHS: Record<CodeKind, number> = { pairing: 8, recovery: 26 };
const CODE_GROUP_LENGTH = 4;
const RECOVERY_MESSAGE_PREFIX = 'Pinward recovery code:';
const PAIRING_LINK_PATTERN = /^pinward:\/\/pair\/?(?:\?([^#]*))?(?:#|$)/i;

/** Accepts a pasted recovery message. Crockford base32 reads O as 0, and I and L as 1. */
export function normalizeCode(typedCode: string): string {
  return typedCode
    .replace(RECOVERY_MESSAGE_PREFIX, '')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function formatCode(code: string): string {
  return chunk([...code], CODE_GROUP_LENGTH)
    .map((group) => group.join(''))
    .join(' ');
}

/** Null for a well-formed code of either kind; `expectedKind` only selects the message. */
export function validateCode(typedCode: string, expectedKind: CodeKind): string | null {
  const code = normalizeCode(typedCode);
  const invalidCharacter = /[^0-9A-TV-Z]/u.exec(code)?.[0];
  if (invalidCharacter) return `Codes never contain “${invalidCharacter}”. Check that character.`;
  if (Object.values(CODE_LENGTHS).includes(code.length)) return null;
  if (code === '') return 'Enter the code.';
  return `The code has ${CODE_LENGTHS[expectedKind]} characters. You entered ${code.length}.`;
}

export function buildRecoveryMessage(code: string): string {
  return `${RECOVERY_MESSAGE_PREFIX} ${formatCode(code)}`;
}

export function buildPairingLink(code: string): string {
  return `pinward://pair?code=${code}`;
}

/** Null for any other link. `code` is empty when the link has no code of the right length. */
export function parsePairingLink(url: string): { code: string } | null {
  const match = PAIRING_LINK_PATTERN.exec(url);
  if (!match) return null;
  const code = normalizeCode(new URLSearchParams(match[1]).get('code') ?? '');
  return { code: code.length === CODE_LENGTHS.pairing ? code : '' };
}

/** "4:32". */
export function formatCountdown(remainingSeconds: number): string {
  return `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
}
