import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/domain/time';

export type Subject = 'bill' | 'order';

export type Fault =
  | { type: 'none' }
  /** Every gateway call times out, before or after the gateway has acted on it. */
  | { type: 'timeout'; isApplied: boolean }
  /** The process dies after this many transactions and gateway calls. */
  | { type: 'crash'; effectCount: number };

type GatewayChange = 'approve' | 'decline' | 'succeedLate' | 'refundAtProvider';

/** `age` picks a payment of the sequence: 0 is the newest. */
export type Action =
  | { type: 'start'; subject: Subject; isHousemate: boolean }
  /** A change at the gateway. `succeedLate` turns a failed attempt into a charge. */
  | { type: GatewayChange; age: number; sendsWebhook: boolean }
  | { type: 'webhook'; age: number }
  /** A webhook that gets the gateway's answer now and acts on it at `resumeWebhook`. */
  | { type: 'suspendWebhook'; age: number }
  | { type: 'resumeWebhook' }
  | { type: 'advanceClock'; delayMs: number }
  | { type: 'reconcile' }
  | { type: 'reimport'; roubles: number }
  | { type: 'withdraw' }
  | { type: 'cancel' | 'reject' | 'accept' | 'refund' };

export type Step = Action & { fault: Fault };

const faults = fc.oneof<fc.WeightedArbitrary<Fault>[]>(
  { weight: 6, arbitrary: fc.constant({ type: 'none' }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('timeout'), isApplied: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('crash'), effectCount: fc.nat(3) }) },
);

const age = fc.constantFrom(0, 0, 0, 1, 1, 2);

function createStarts(subject: Subject): fc.Arbitrary<Action> {
  const isHousemate = subject === 'bill' ? fc.constantFrom(false, false, true) : fc.constant(false);
  return fc.record({ type: fc.constant('start'), subject: fc.constant(subject), isHousemate });
}

const SUBJECT_ACTIONS: Record<Subject, fc.Arbitrary<Action>> = {
  bill: fc.constantFrom<Action>(
    { type: 'reimport', roubles: 3100 },
    { type: 'reimport', roubles: 3200 },
    { type: 'withdraw' },
  ),
  order: fc.record({
    type: fc.constantFrom('cancel', 'reject', 'accept', 'accept', 'refund', 'refund'),
  }),
};

function createGatewayChanges(type: GatewayChange): fc.Arbitrary<Action> {
  return fc.record({
    type: fc.constant(type),
    age,
    sendsWebhook: fc.constantFrom(true, true, false),
  });
}

function createActions(subject: Subject): fc.Arbitrary<Action> {
  const delayMs = fc.constantFrom(5 * MINUTE_MS, 31 * MINUTE_MS, DAY_MS);
  return fc.oneof<fc.WeightedArbitrary<Action>[]>(
    { weight: 7, arbitrary: createStarts(subject) },
    { weight: 5, arbitrary: createGatewayChanges('approve') },
    { weight: 7, arbitrary: createGatewayChanges('decline') },
    { weight: 4, arbitrary: createGatewayChanges('succeedLate') },
    { weight: 1, arbitrary: createGatewayChanges('refundAtProvider') },
    { weight: 3, arbitrary: fc.record({ type: fc.constant('webhook'), age }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constant('suspendWebhook'), age }) },
    { weight: 1, arbitrary: fc.constant({ type: 'resumeWebhook' }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constant('advanceClock'), delayMs }) },
    { weight: 2, arbitrary: fc.constant({ type: 'reconcile' }) },
    { weight: 7, arbitrary: SUBJECT_ACTIONS[subject] },
  );
}

interface Sequence {
  subject: Subject;
  steps: Step[];
}

function addFaults(actions: fc.Arbitrary<Action>): fc.Arbitrary<Step> {
  return fc.tuple(actions, faults).map(([action, fault]) => ({ ...action, fault }));
}

/** Steps on one bill or one order. The first starts a payment, since most others need one. */
export const sequences: fc.Arbitrary<Sequence> = fc.oneof(
  ...(['bill', 'order'] as const).map((subject) =>
    fc
      .tuple(
        addFaults(createStarts(subject)),
        fc.array(addFaults(createActions(subject)), { minLength: 4, maxLength: 16, size: 'max' }),
      )
      .map(([firstStep, steps]) => ({ subject, steps: [firstStep, ...steps] })),
  ),
);
