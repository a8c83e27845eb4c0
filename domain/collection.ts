export interface StoredRecord {
  id: string;
}

/** A Firestore collection name, typed with the shape of its documents. */
export interface Collection<T extends StoredRecord> {
  name: string;
  /** Never set: it only carries the type parameter. */
  recordType?: T;
}

export function defineCollection<T extends StoredRecord>(name: string): Collection<T> {
  return { name };
}
