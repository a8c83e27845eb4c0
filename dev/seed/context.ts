import type { Apartment } from '@/domain/apartment';
import type { Complex } from '@/domain/complex';
import type { Contract } from '@/domain/operations/contract';
import type { Instant } from '@/domain/time';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import type { TestDatabase } from '@/test/support/database';

/** The seeded accounts that have a test login. Each name is also the user's id. */
export type SeedUserName =
  'resident' | 'neighbour' | 'applicant' | 'newcomer' | 'staff' | 'guard' | 'partner';

/** The `partnerId` of the partner's test login. */
export const SEED_PARTNER_ID = 'spring-water';

export interface SeedContext {
  dependencies: ServerDependencies;
  database: TestDatabase;
  now: Instant;
  complex: Complex;
  /** Every apartment, except those of the sample import files, which start without bills and meters. */
  apartments: Apartment[];
  /** Where `users.resident` lives. `users.neighbour` lives in `neighbourApartment`, which has long names and large sums. */
  apartment: Apartment;
  neighbourApartment: Apartment;
  /** Approved residents without a test login. */
  otherResidents: { user: User; apartment: Apartment }[];
  users: Record<SeedUserName, User>;
  /** Runs a real operation as `user`, with the server's clock at `time` (default: now). */
  callOperation<Input, Output>(
    user: User,
    contract: Contract<Input, Output>,
    input: Input,
    time?: Instant,
  ): Promise<Output>;
}
