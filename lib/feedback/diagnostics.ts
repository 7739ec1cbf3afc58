import type { LocationAccess } from '@/types/geo';

import { formatInteger } from '../text';

const OS_LABELS = { ios: 'iOS', android: 'Android' };

type DiagnosticFacts = {
  appVersion: string;
  modelName: string;
  osName: keyof typeof OS_LABELS;
  osVersion: string;
  locationAccess: LocationAccess;
  isSyncEnabled: boolean;
  pinCount: number;
};

/** An exact count, together with the model, could single out a synced collection. */
function formatCountRange(count: number): string {
  if (count < 10) return 'fewer than 10';
  return `${formatInteger(10 ** (String(count).length - 1))} or more`;
}

/** Holds no position, pin text or identifier. */
export function formatDiagnostics(facts: DiagnosticFacts): string {
  return [
    `App: Pinward ${facts.appVersion}`,
    `Device: ${facts.modelName}, ${OS_LABELS[facts.osName]} ${facts.osVersion}`,
    `Location access: ${facts.locationAccess}`,
    `Sync: ${facts.isSyncEnabled ? 'on' : 'off'}`,
    `Pins: ${formatCountRange(facts.pinCount)}`,
  ].join('\n');
}
