import { defineCollection } from '@/domain/collection';

/** Holds one document, once every lookup is complete. Format version 1 has no lookups and no such document. */
export const STORED_FORMATS = defineCollection<{ id: string; version: number }>('storedFormats');

export const CURRENT_FORMAT = { id: 'current', version: 2 };
