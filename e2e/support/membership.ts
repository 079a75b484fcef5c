import { createProfile } from '@golf/domain/profile';
import { buildProfileSettings } from '@golf/domain/test/builders';
import type { JobContext } from '@golf/server/src/context';
import { createTestAccount, type TestAccount } from '@golf/server/test/test-account';

/** Creates an onboarded account that has never had a membership. */
export async function createNonMember(context: JobContext): Promise<TestAccount> {
  const account = await createTestAccount(context);
  await account.applyMutation(createProfile, buildProfileSettings());
  return account;
}
