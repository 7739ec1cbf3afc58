import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import { pinRecordSchema } from '@/lib/schemas';
import type { StorageEntry, StorageService } from '@/services/storage/StorageService';
import type { PinRecord } from '@/types/pin';

import { buildQuarantineEntry, decodeEnvelope, encodeEnvelope } from '../persistence/envelope';

// Android cannot read a value over 2 MB. With 10,000 pins of the longest texts a chunk is about
// 300 KB. CHUNK_COUNT and getChunkIndex are part of the stored format.
const CHUNK_COUNT = 64;

// Uncompiled, validation takes over half of the loading time.
const compiledRecordSchema = z.compile(pinRecordSchema);

type LoadedPins = { records: PinRecord[]; hasDamagedData: boolean };

function getChunkIndex(pinId: string): number {
  let hash = 0;
  for (let index = 0; index < pinId.length; index++) {
    hash = (hash * 31 + pinId.charCodeAt(index)) % 65_521;
  }
  return hash % CHUNK_COUNT;
}

function getChunkKey(chunkIndex: number): string {
  return `${STORAGE_KEYS.pinChunkPrefix}${chunkIndex}`;
}

/** Keeps the valid records of a chunk in which others are damaged. */
function decodeChunk(text: string): LoadedPins {
  const result = decodeEnvelope(text, z.array(z.unknown()));
  if (result.isDamaged) return { records: [], hasDamagedData: true };
  const records = result.data.flatMap((item) => compiledRecordSchema.safeParse(item).data ?? []);
  return { records, hasDamagedData: records.length < result.data.length };
}

export type PinChunks = {
  readRecords(): Promise<LoadedPins>;
  /** Inserts or replaces `changedRecords`, rewriting only their chunks. */
  writeRecords(changedRecords: readonly PinRecord[]): Promise<void>;
};

/** Stores pin records in chunks. The caller serializes calls, and reads before it writes. */
export function createPinChunks(storage: StorageService): PinChunks {
  const chunks = new Map<string, Map<string, PinRecord>>();

  function encodeChunk(key: string, chunk: Map<string, PinRecord> | undefined): StorageEntry {
    return [key, encodeEnvelope([...(chunk?.values() ?? [])])];
  }

  async function readRecords(): Promise<LoadedPins> {
    const keys = Array.from({ length: CHUNK_COUNT }, (_, index) => getChunkKey(index));
    const texts = await storage.readItems(keys);
    const storedChunks = keys.flatMap((key, index) => {
      const text = texts[index];
      return typeof text === 'string' ? [{ key, text, ...decodeChunk(text) }] : [];
    });
    for (const { key, text, records, hasDamagedData } of storedChunks) {
      chunks.set(key, new Map(records.map((record) => [record.id, record])));
      if (hasDamagedData) {
        await storage.writeItems([buildQuarantineEntry(key, text)]);
        await storage.writeItems([encodeChunk(key, chunks.get(key))]);
      }
    }
    return {
      records: storedChunks.flatMap((chunk) => chunk.records),
      hasDamagedData: storedChunks.some((chunk) => chunk.hasDamagedData),
    };
  }

  async function writeRecords(changedRecords: readonly PinRecord[]): Promise<void> {
    const changedChunks = new Map<string, Map<string, PinRecord>>();
    for (const record of changedRecords) {
      const key = getChunkKey(getChunkIndex(record.id));
      const chunk = changedChunks.get(key) ?? new Map(chunks.get(key));
      changedChunks.set(key, chunk.set(record.id, record));
    }
    const keys = [...changedChunks.keys()];
    try {
      await storage.writeItems(keys.map((key) => encodeChunk(key, changedChunks.get(key))));
    } catch (error) {
      // iOS may have written part of the batch, so the previous chunks are written back.
      if (keys.length > 1) {
        await storage.writeItems(keys.map((key) => encodeChunk(key, chunks.get(key))));
      }
      throw error;
    }
    changedChunks.forEach((chunk, key) => chunks.set(key, chunk));
  }

  return { readRecords, writeRecords };
}
