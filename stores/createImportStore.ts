import { createStore } from 'zustand/vanilla';

import { describeWriteError } from '@/lib/pins/errors';
import { findLivePin } from '@/lib/pins/records';
import { describeReadError } from '@/lib/placeFiles/errors';
import { createImportTombstone } from '@/lib/placeFiles/importedPin';
import { planImport } from '@/lib/placeFiles/planImport';
import { readPlaceFile } from '@/lib/placeFiles/readPlaceFile';
import { scaleProgress, type TaskOptions } from '@/lib/timeSlicing';
import type { Services } from '@/services/Services';
import type { PickedFile } from '@/types/file';
import type { Pin } from '@/types/pin';
import type { ImportPlan } from '@/types/placeFile';

import type { PinStore } from './pins/createPinStore';
import type { ReadableStore } from './ReadableStore';

type ImportStep =
  | { status: 'idle'; errorMessage?: string }
  | { status: 'reading'; percent: number }
  | { status: 'preview' | 'saving'; plan: ImportPlan; errorMessage?: string };

type ImportState = {
  step: ImportStep;
  /** The pins that the latest import added. Kept for Undo until the app closes. */
  importedPins: readonly Pin[];
};

export type ImportStore = ReadableStore<ImportState> & {
  /** Opens the file picker and prepares the preview. Stores nothing, and never rejects. */
  chooseFile(): Promise<void>;
  /** Stops reading, or discards the preview. A save that has begun completes. */
  cancelImport(): void;
  /** Adds all previewed pins or none. Resolves with whether they were added. */
  confirmImport(): Promise<boolean>;
  /** The number of `importedPins` that were edited after the import. */
  countEditedPins(): number;
  undoImport(): Promise<void>;
};

export function createImportStore(
  { device, files }: Pick<Services, 'device' | 'files'>,
  pins: PinStore,
): ImportStore {
  const store = createStore<ImportState>(() => ({ step: { status: 'idle' }, importedPins: [] }));
  const setStep = (step: ImportStep): void => store.setState({ step });
  let abortController: AbortController | undefined;

  function reportProgress(fraction: number): void {
    const { step } = store.getState();
    const percent = Math.floor(fraction * 100);
    if (step.status === 'reading' && percent > step.percent) setStep({ ...step, percent });
  }

  async function preparePlan(file: PickedFile, options: TaskOptions): Promise<ImportPlan> {
    const placeFile = await readPlaceFile(file, scaleProgress(options, 0, 0.85));
    const context = {
      records: pins.getState().records,
      createId: device.createUuid,
      nowMs: Date.now(),
    };
    return planImport(placeFile, context, scaleProgress(options, 0.85, 1));
  }

  async function chooseFile(): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    try {
      const file = await files.pickFile();
      if (!file) return;
      abortController = controller;
      setStep({ status: 'reading', percent: 0 });
      const plan = await preparePlan(file, { signal, onProgress: reportProgress });
      if (!signal.aborted) setStep({ status: 'preview', plan });
    } catch (error) {
      if (!signal.aborted) setStep({ status: 'idle', errorMessage: describeReadError(error) });
    }
  }

  function cancelImport(): void {
    abortController?.abort();
    if (store.getState().step.status !== 'saving') setStep({ status: 'idle' });
  }

  async function confirmImport(): Promise<boolean> {
    const { step } = store.getState();
    if (step.status !== 'preview') return false;
    const { plan } = step;
    // A pin that a sync delivered during the preview is not part of this import or of its Undo.
    const { records } = pins.getState();
    const importedPins = plan.newPins.filter(({ id }) => !records.has(id));
    setStep({ status: 'saving', plan });
    try {
      await pins.addPins(importedPins);
      store.setState({ step: { status: 'idle' }, importedPins });
      return true;
    } catch (error) {
      setStep({ status: 'preview', plan, errorMessage: describeWriteError(error) });
      return false;
    }
  }

  function countEditedPins(): number {
    const { records } = pins.getState();
    return store.getState().importedPins.filter(({ id, updatedAt }) => {
      const pin = findLivePin(records, id);
      return pin !== null && pin.updatedAt !== updatedAt;
    }).length;
  }

  async function undoImport(): Promise<void> {
    await pins.commitChanges((records) =>
      store
        .getState()
        .importedPins.flatMap(({ id }) => findLivePin(records, id) ?? [])
        .map(createImportTombstone),
    );
    store.setState({ importedPins: [] });
  }

  return { ...store, chooseFile, cancelImport, confirmImport, countEditedPins, undoImport };
}
