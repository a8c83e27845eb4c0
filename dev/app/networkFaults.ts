import { AppError } from '@/domain/errors';
import type { Backend, Observer } from '@/lib/backend';

/** `stalled` never answers, `failing` answers with a server error, `empty` finds no records. */
export type NetworkState = 'online' | 'offline' | 'stalled' | 'failing' | 'empty';

/** A backend whose requests meet the current network state, for offline tests and screenshots of each state. */
export function addNetworkFaults(
  backend: Backend,
  getState: (collectionName?: string) => NetworkState,
): Backend {
  function interceptRequest<T>(
    state: NetworkState,
    sendRequest: () => Promise<T>,
    emptyResult?: T,
  ): Promise<T> {
    if (state === 'stalled') return new Promise(() => undefined);
    if (state === 'offline')
      return Promise.reject(new AppError('offline', 'The network state is offline.'));
    if (state === 'failing')
      return Promise.reject(new AppError('unavailable', 'The network state is failing.'));
    return state === 'empty' && emptyResult !== undefined
      ? Promise.resolve(emptyResult)
      : sendRequest();
  }
  function interceptObserver<T>(collectionName: string, observer: Observer<T>): Observer<T> {
    return {
      ...observer,
      onChange: (value) => getState(collectionName) === 'online' && observer.onChange(value),
    };
  }
  return {
    auth: backend.auth,
    getRecord: (source, id) =>
      interceptRequest(getState(source.name), () => backend.getRecord(source, id)),
    getRecords: (source, constraints) =>
      interceptRequest(getState(source.name), () => backend.getRecords(source, constraints), []),
    countRecords: (source, constraints) =>
      interceptRequest(getState(source.name), () => backend.countRecords(source, constraints), 0),
    watchRecord: (source, id, observer) =>
      backend.watchRecord(source, id, interceptObserver(source.name, observer)),
    watchRecords: (source, constraints, observer) =>
      backend.watchRecords(source, constraints, interceptObserver(source.name, observer)),
    mergeRecord: (target, id, fields) =>
      getState() === 'offline'
        ? new Promise(() => undefined)
        : backend.mergeRecord(target, id, fields),
    callFunction: (name, payload, timeoutMs) =>
      interceptRequest(getState(), () => backend.callFunction(name, payload, timeoutMs)),
  };
}
