import DataLoader from 'dataloader';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

type Reader = Firestore | Transaction;

const loaders = new WeakMap<Reader, DataLoader<DocumentReference, DocumentSnapshot>>();

/** Reads that start in the same tick on one `reader` share one request to Firestore. Nothing is cached. */
export function readSnapshot<T extends object>(
  reader: Reader,
  reference: DocumentReference<T, T>,
): Promise<DocumentSnapshot<T, T>> {
  const loader =
    loaders.get(reader) ??
    new DataLoader((references) => reader.getAll(...references), { cache: false });
  loaders.set(reader, loader);
  return loader.load(reference as DocumentReference) as Promise<DocumentSnapshot<T, T>>;
}
