export const PROJECT_ID = 'demo-kalitka';

/** Set KALITKA_PORT_OFFSET to run a second set of services beside the first. */
export function getPorts(
  offset = Number(process.env.KALITKA_PORT_OFFSET ?? 0),
): Record<keyof typeof BASE_PORTS, number> {
  const entries = Object.entries(BASE_PORTS).map(([service, port]) => [service, port + offset]);
  return Object.fromEntries(entries);
}

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 2525,
  expo: 8081,
};
