import type { SeedContext } from '@/dev/seed/context';
import { TEST_PASSWORD } from '@/dev/seed/people';
import { createAccount } from '@/functions/src/accounts/createAccount';

/** Gives each test user a password and confirmed contacts. */
export async function seedFeature({ dependencies, users }: SeedContext): Promise<void> {
  await Promise.all(
    Object.values(users).map((user) => createAccount(dependencies, user, TEST_PASSWORD)),
  );
}
