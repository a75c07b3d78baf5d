import { emailSchema } from '@medq/core';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { randomPassword } from '../accounts/passwords';
import { createUser, findByEmail, setPassword, type Store } from '../accounts/users';
import { listPharmacists, setVerified } from '../admin/licenses';
import { readConfig, type Config } from '../config';
import { withDatabase } from '../db/open';
import { EventBus } from '../events/bus';
import { configOfExistingDatabase } from './existing';

const withStore = (config: Config, work: (store: Store) => Promise<void>) =>
  withDatabase(config, (db) =>
    work({ db, clock: () => new Date(), events: new EventBus(db, Boolean(config.DATABASE_URL)) }),
  );

const withAccount = (email: string, work: (store: Store, userId: string) => Promise<void>) =>
  withStore(configOfExistingDatabase(), async (store) => {
    const account = await findByEmail(store.db, email);
    if (!account) throw new Error(`There is no account for ${email}.`);
    await work(store, account.id);
  });

const emailArgument = new Argument('<email>', 'the account’s email address').argParser((text) => {
  const { data, error } = emailSchema.safeParse(text);
  if (error) throw new InvalidArgumentError(error.issues[0]!.message);
  return data;
});

export const adminCommand = new Command('admin').description(
  'Manage admins, passwords and pharmacists’ licenses',
);

adminCommand
  .command('create')
  .description('Create an admin, and print a random password')
  .addArgument(emailArgument)
  .action((email: string) =>
    withStore(readConfig(), async (store) => {
      const password = randomPassword();
      await createUser(store, { email, password }, 'admin');
      console.log(`Created the admin ${email}.\nPassword: ${password}`);
    }),
  );

adminCommand
  .command('reset-password')
  .description('Give an account a new random password, and end its sessions')
  .addArgument(emailArgument)
  .action((email: string) =>
    withAccount(email, async (store, userId) => {
      const password = randomPassword();
      await setPassword(store, userId, password);
      console.log(`Signed ${email} out everywhere.\nPassword: ${password}`);
    }),
  );

adminCommand
  .command('pharmacists')
  .description('List the pharmacists and their licenses, unverified first')
  .action(() =>
    withStore(configOfExistingDatabase(), async ({ db }) => {
      const pharmacists = await listPharmacists(db);
      if (pharmacists.length === 0) return console.log('No pharmacist has registered.');
      console.table(pharmacists, [
        'email',
        'displayName',
        'credentials',
        'licenseNumber',
        'licenseState',
        'verified',
      ]);
    }),
  );

for (const [name, description, verified] of [
  [
    'verify',
    'Let a pharmacist review questions, once you have checked the license with its state board',
    true,
  ],
  ['revoke', 'Take a pharmacist’s verification away', false],
] as const) {
  adminCommand
    .command(name)
    .description(description)
    .addArgument(emailArgument)
    .action((email: string) =>
      withAccount(email, async (store, userId) => {
        await setVerified(store, userId, verified);
        console.log(`${email} is ${verified ? 'verified' : 'no longer verified'}.`);
      }),
    );
}
