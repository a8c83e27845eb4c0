import type { NetworkState } from '@/dev/app/networkFaults';

/** The network states in which each route was captured. */
export type Coverage = Map<string, Set<NetworkState>>;

const REQUIRED_STATES = {
  full: 'online',
  loading: 'stalled',
  error: 'failing',
  offline: 'offline',
} as const;

/**
 * Routes that are complete without a query: they show their parameters and the session, and a query
 * at most adds a suggestion or a banner. Any other route, a new one too, needs all `REQUIRED_STATES`.
 */
const STATIC_ROUTE_NAMES = new Set([
  'AddMeter',
  'ApartmentForm',
  'AuthCode',
  'BillForm',
  'CatalogItem',
  'CatalogItemForm',
  'ChangeContact',
  'ChangeName',
  'ChangePassword',
  'ComplexContacts',
  'ComplexSettings',
  'ContactCode',
  'DeleteAccount',
  'EditRequestDraft',
  'Feedback',
  'FileRequest',
  'ForgotPassword',
  'Import',
  'LinkApartment',
  'Manage',
  'More',
  'NewPass',
  'NewRequest',
  'NotificationSettings',
  'OwnApartments',
  'PartnerForm',
  'PostForm',
  'Privacy',
  'Profile',
  'Register',
  'ReplaceMeter',
  'Reports',
  'ResetPassword',
  'SignIn',
  'VoteForm',
]);

export function createCoverage(routeNames: string[]): Coverage {
  return new Map(routeNames.map((routeName) => [routeName, new Set()]));
}

export function findCoverageGaps(coverage: Coverage): string[] {
  return [...coverage].flatMap(([routeName, capturedStates]) => {
    if (capturedStates.size === 0) return [`Route ${routeName} has no screenshot.`];
    if (STATIC_ROUTE_NAMES.has(routeName)) return [];
    return Object.entries(REQUIRED_STATES)
      .filter(([, networkState]) => !capturedStates.has(networkState))
      .map(([stateName]) => `Route ${routeName} has no screenshot of its ${stateName} state.`);
  });
}
