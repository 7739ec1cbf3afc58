import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { formatAsOf } from '@/lib/format/date';
import type { WatchEta, WatchPlace } from '@/lib/watch/protocol';
import { PIN_TYPES } from '@/types/pin';

import type { FakeLocationService } from '../fakes/createFakeLocationService';
import type { FakeWatchService } from '../fakes/createFakeWatchService';
import { PanelButton, PanelChoice, PanelSection } from './controls';

type Props = { watch: FakeWatchService; location: FakeLocationService };

function describeEta(eta: WatchEta | null): string {
  if (!eta) return 'no ETA';
  const isStale = Date.now() >= eta.staleAtMs;
  return isStale ? `${eta.spokenText}, ${formatAsOf(eta.fetchedAtMs, Date.now())}` : eta.spokenText;
}

/** A watch at the phone's position, which speaks the watch protocol to the app. */
export function WatchSection({ watch, location }: Props): ReactElement {
  const { status, isReachable, snapshot, savedPins } = useStore(watch.state);
  const origin = useStore(location.state, ({ fix }) => fix ?? undefined);
  const [directions, setDirections] = useState<{ place: WatchPlace; lines: string[] } | null>(null);

  async function showDirections(place: WatchPlace): Promise<void> {
    const lines = await watch.requestDirections(place, origin).then(
      ({ eta, failure, steps }) => [
        failure ?? describeEta(eta),
        ...steps.map(({ title, detail }) => `${title} ${detail}`),
      ],
      () => ['iPhone out of reach'],
    );
    setDirections({ place, lines });
  }

  const entries = [
    ...(snapshot?.trip
      ? [{ label: `Trip: ${snapshot.trip.place.name}`, place: snapshot.trip.place }]
      : []),
    ...(snapshot?.slots ?? []).flatMap(({ label, place, eta }) =>
      place ? { label: `${label}: ${describeEta(eta)}`, place } : [],
    ),
    ...(snapshot?.pins ?? []).map((place, index) => ({
      label: `${index + 1}. ${place.name}`,
      place,
    })),
  ];

  return (
    <PanelSection title="Watch">
      <PanelChoice
        label="Pairing"
        options={['connected', 'notInstalled', 'unpaired']}
        value={status}
        onChange={(nextStatus) => watch.state.setState({ status: nextStatus })}
      />
      <PanelChoice
        label="iPhone"
        options={['in reach', 'out of reach']}
        value={isReachable ? 'in reach' : 'out of reach'}
        onChange={(option) => watch.setReachable(option === 'in reach')}
      />
      {isReachable && (
        <PanelButton label="Open watch app" onClick={() => watch.requestSnapshot(origin)} />
      )}
      {origin
        ? PIN_TYPES.map((type) => (
            <PanelButton
              key={type}
              label={`Pin ${type}`}
              onClick={() => watch.savePin(type, origin)}
            />
          ))
        : null}
      <output>{`Waiting on the watch: ${savedPins.length}`}</output>
      {entries.map(({ label, place }) => (
        <PanelButton key={label} label={label} onClick={() => showDirections(place)} />
      ))}
      {directions ? (
        <>
          <ul>
            {directions.lines.map((line, index) => (
              <li key={index}>{line}</li>
            ))}
          </ul>
          <PanelButton
            label="Start on the watch"
            onClick={() => watch.markUsed(directions.place)}
          />
        </>
      ) : null}
    </PanelSection>
  );
}
