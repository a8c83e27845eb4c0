import type { Auth } from 'firebase/auth';
import {
  collection,
  doc,
  type DocumentData,
  type Firestore,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  type Query,
  type QueryConstraint,
  setDoc,
} from 'firebase/firestore';
import { type Functions, httpsCallable } from 'firebase/functions';

import type { Collection, StoredRecord } from '@/domain/collection';
import { SECOND_MS } from '@/domain/time';

import { convertFirebaseError } from './firebaseErrors';

export interface Observer<T> {
  onChange(value: T): void;
  onError(error: Error): void;
}

/**
 * The app's only access to Firebase. Reads come from the server: offline, the SDK's memory cache
 * reports an empty result, which must never replace stored data.
 */
export interface Backend {
  auth: Auth;
  getRecord<T extends StoredRecord>(source: Collection<T>, id: string): Promise<T>;
  getRecords<T extends StoredRecord>(
    source: Collection<T>,
    constraints: QueryConstraint[],
  ): Promise<T[]>;
  countRecords(source: Collection<StoredRecord>, constraints: QueryConstraint[]): Promise<number>;
  watchRecord<T extends StoredRecord>(
    source: Collection<T>,
    id: string,
    observer: Observer<T>,
  ): () => void;
  watchRecords<T extends StoredRecord>(
    source: Collection<T>,
    constraints: QueryConstraint[],
    observer: Observer<T[]>,
  ): () => void;
  /** Offline, the promise stays pending until the connection returns. */
  mergeRecord<T extends StoredRecord>(
    target: Collection<T>,
    id: string,
    fields: Partial<T>,
  ): Promise<void>;
  callFunction<Output>(name: string, payload: object, timeoutMs?: number): Promise<Output>;
}

const CALL_TIMEOUT_MS = 30 * SECOND_MS;
const LISTENER_OPTIONS = { includeMetadataChanges: true };

function rethrowAsAppError(error: unknown): never {
  throw convertFirebaseError(error);
}

export function createBackend(auth: Auth, firestore: Firestore, functions: Functions): Backend {
  function buildQuery<T extends StoredRecord>(
    source: Collection<T>,
    constraints: QueryConstraint[],
  ): Query<T> {
    return query(collection(firestore, source.name), ...constraints) as Query<T>;
  }
  function createMissingError(source: Collection<StoredRecord>, id: string): Error {
    return convertFirebaseError({
      code: 'not-found',
      message: `${source.name}/${id} does not exist.`,
    });
  }

  return {
    auth,
    async getRecord<T extends StoredRecord>(source: Collection<T>, id: string) {
      const snapshot = await getDocFromServer(doc(firestore, source.name, id)).catch(
        rethrowAsAppError,
      );
      if (!snapshot.exists()) throw createMissingError(source, id);
      return snapshot.data() as T;
    },
    async getRecords(source, constraints) {
      const snapshot = await getDocsFromServer(buildQuery(source, constraints)).catch(
        rethrowAsAppError,
      );
      return snapshot.docs.map((document) => document.data());
    },
    async countRecords(source, constraints) {
      const snapshot = await getCountFromServer(buildQuery(source, constraints)).catch(
        rethrowAsAppError,
      );
      return snapshot.data().count;
    },
    watchRecord: <T extends StoredRecord>(
      source: Collection<T>,
      id: string,
      { onChange, onError }: Observer<T>,
    ) =>
      onSnapshot(doc(firestore, source.name, id), LISTENER_OPTIONS, {
        next(snapshot) {
          if (snapshot.metadata.fromCache) return;
          if (snapshot.exists()) onChange(snapshot.data() as T);
          else onError(createMissingError(source, id));
        },
        error: (error) => onError(convertFirebaseError(error)),
      }),
    watchRecords: (source, constraints, { onChange, onError }) =>
      onSnapshot(buildQuery(source, constraints), LISTENER_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache)
            onChange(snapshot.docs.map((document) => document.data()));
        },
        error: (error) => onError(convertFirebaseError(error)),
      }),
    mergeRecord: (target, id, fields) =>
      setDoc(doc(firestore, target.name, id), fields as DocumentData, { merge: true }).catch(
        rethrowAsAppError,
      ),
    async callFunction<Output>(name: string, payload: object, timeout = CALL_TIMEOUT_MS) {
      const { data } = await httpsCallable<object, Output>(functions, name, { timeout })(
        payload,
      ).catch(rethrowAsAppError);
      return data;
    },
  };
}
