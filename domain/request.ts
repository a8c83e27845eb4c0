import type { Address } from './apartment';
import { defineCollection } from './collection';
import type { OrderSummary } from './order';
import type { PhotoReference } from './photo';
import type { Instant } from './time';

export const REQUEST_CATEGORIES = [
  'plumbing',
  'electrical',
  'heating',
  'lift',
  'entrance',
  'cleaning',
  'yard',
  'other',
] as const;
/** `order` is the category of a shop or paid-service order; residents choose among the others. */
export type RequestCategory = (typeof REQUEST_CATEGORIES)[number] | 'order';

export const OPEN_REQUEST_STATUSES = ['new', 'accepted', 'in_progress'] as const;
export const CLOSED_REQUEST_STATUSES = ['done', 'cancelled', 'rejected'] as const;
export const REQUEST_STATUSES = [...OPEN_REQUEST_STATUSES, ...CLOSED_REQUEST_STATUSES] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export type RequestRegister = 'management' | 'shop';

/** The assignee is the staff in the management register, and the partner in the shop register. */
export type RequestParty = 'author' | 'assignee';

export const MAXIMUM_REQUEST_PHOTO_COUNT = 5;
export const MAXIMUM_RATING = 5;

export interface Request {
  /** `getRequestId` of the complex and the number. */
  id: string;
  /** Six random digits, unique within the complex. */
  number: number;
  complexId: string;
  apartmentId: string;
  address: Address;
  /** `normalizeAddressPart` of the apartment's number, for a search across buildings. */
  apartmentNumberKey: string;
  register: RequestRegister;
  /** The author. Null when staff filed the request for a caller without an account. */
  userId: string | null;
  contactName: string;
  contactPhone: string | null;
  category: RequestCategory;
  description: string;
  photoUrls: string[];
  preferredTime: Instant | null;
  isEmergency: boolean;
  status: RequestStatus;
  /** Why the request was rejected or closed early. */
  closingReason: string | null;
  rating: number | null;
  orderId: string | null;
  orderSummary: OrderSummary | null;
  partnerId: string | null;
  /** False only for an order that was never paid, which does not reach its assignee. */
  isPaid: boolean;
  createdAt: Instant;
  dueAt: Instant;
  acceptedAt: Instant | null;
  startedAt: Instant | null;
  /** When the request became done, cancelled or rejected. */
  closedAt: Instant | null;
  updatedAt: Instant;
}

export interface RequestEvent {
  id: string;
  requestId: string;
  authorId: string;
  party: RequestParty;
  type: 'status' | 'comment';
  text: string;
  newStatus: RequestStatus | null;
  /** The first event holds the request's thumbnails, which keeps them out of the lists. */
  photos: PhotoReference[];
  at: Instant;
}

export const REQUESTS = defineCollection<Request>('requests');
export const REQUEST_EVENTS = defineCollection<RequestEvent>('requestEvents');

/** For each status, the statuses that may follow it and the party that makes the change. */
const TRANSITIONS: Record<RequestStatus, Partial<Record<RequestStatus, RequestParty>>> = {
  new: { accepted: 'assignee', rejected: 'assignee', cancelled: 'author' },
  accepted: { in_progress: 'assignee' },
  in_progress: { done: 'assignee' },
  done: {},
  cancelled: {},
  rejected: {},
};

/** The field that records when a request reached each status. */
export const STATUS_TIME_FIELDS = {
  new: 'createdAt',
  accepted: 'acceptedAt',
  in_progress: 'startedAt',
  done: 'closedAt',
  cancelled: 'closedAt',
  rejected: 'closedAt',
} as const satisfies Record<RequestStatus, keyof Request>;

export function getRequestId(complexId: string, number: number): string {
  return `${complexId}_${number}`;
}

export function canChangeStatus(
  from: RequestStatus,
  to: RequestStatus,
  party: RequestParty,
): boolean {
  return TRANSITIONS[from][to] === party;
}

export function isOpenRequest({ status }: Pick<Request, 'status'>): boolean {
  return OPEN_REQUEST_STATUSES.some((openStatus) => openStatus === status);
}

export function isOverdueRequest(request: Request, now: Instant): boolean {
  return isOpenRequest(request) && request.dueAt < now;
}

export function canRateRequest({ status, rating }: Request): boolean {
  return status === 'done' && rating === null;
}
