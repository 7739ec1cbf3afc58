import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { isSamePoint } from '@/lib/geo';
import { parseCoordinatePair } from '@/lib/parseCoordinates';
import { MINUTE_MS } from '@/lib/time';
import type { Point } from '@/types/geo';

import { START_POINT } from '../fakes/createFakeLocationService';
import type { FakeServices } from '../fakes/createFakeServices';
import { PanelChoice, PanelSection } from './controls';

const POSITIONS: Record<string, Point> = {
  'City centre': START_POINT,
  'Railway station': { lat: 60.1708, lon: 24.9414 },
  'Senate Square': { lat: 60.1692, lon: 24.9519 },
  Kaisaniemi: { lat: 60.1748, lon: 24.9495 },
  'Outside coverage': { lat: 48.13715, lon: 11.57612 },
};
const NO_FIX = 'No fix';
const ACCURACIES = ['6 m', '80 m', '2000 m'];
const ACCESS_LEVELS = ['precise', 'approximate', 'denied', 'disabled', 'undetermined'] as const;

type LocationSectionProps = Pick<FakeServices, 'lifecycle' | 'location'>;

export function LocationSection({ lifecycle, location }: LocationSectionProps): ReactElement {
  const { access, fix, promptAnswer } = useStore(location.state);
  const position = fix && Object.entries(POSITIONS).find(([, point]) => isSamePoint(point, fix));

  function updateFix(changes: Partial<typeof fix>): void {
    location.setFix({ ...START_POINT, ...fix, ...changes });
  }

  function setFixAge(age: 'live' | 'stale'): void {
    if (fix === null) return;
    const { timestampMs, ...liveFix } = fix;
    location.setFix(age === 'live' ? liveFix : { ...fix, timestampMs: Date.now() - 5 * MINUTE_MS });
  }

  return (
    <PanelSection title="Location">
      <PanelChoice
        label="Position"
        options={[...Object.keys(POSITIONS), NO_FIX]}
        value={fix ? (position?.[0] ?? '') : NO_FIX}
        onChange={(name) =>
          name === NO_FIX ? location.setFix(null) : updateFix({ ...POSITIONS[name] })
        }
      />
      <input
        aria-label="Other position"
        placeholder="Other position: 52.0907, 5.1214"
        onChange={(event) => updateFix(parseCoordinatePair(event.target.value))}
      />
      <PanelChoice
        label="Accuracy"
        options={ACCURACIES}
        value={`${fix?.accuracyMeters ?? 6} m`}
        onChange={(accuracy) => updateFix({ accuracyMeters: parseInt(accuracy, 10) })}
      />
      <PanelChoice
        label="Fix age"
        options={['live', 'stale']}
        value={fix?.timestampMs === undefined ? 'live' : 'stale'}
        onChange={setFixAge}
      />
      <PanelChoice
        label="Permission"
        options={ACCESS_LEVELS}
        value={access}
        onChange={(nextAccess) => {
          // On a phone the permission changes in the system settings, with the app in the background.
          lifecycle.setForeground(false);
          location.setAccess(nextAccess);
          lifecycle.setForeground(true);
        }}
      />
      <PanelChoice
        label="Answer to the prompt"
        options={ACCESS_LEVELS.slice(0, 3)}
        value={promptAnswer}
        onChange={(answer) => location.state.setState({ promptAnswer: answer })}
      />
    </PanelSection>
  );
}
