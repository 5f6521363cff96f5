import { type MailingServer, type Phone, signInPhone } from '../phone/nodePhone';
import { seedCards } from './cards';
import { seedLedger, seedReminders } from './ledger';
import { seedPlanning } from './planning';
import { seedPortfolio } from './portfolio';

const ACCOUNTS = ['yonetici@example.com', 'uye@example.com'] as const;

/** Makes a household of two fresh accounts and fills it, through the app's own services. */
export async function seedHousehold(owner: Phone, member: Phone) {
  await owner.premium.purchase('yearly');
  await owner.profile.rename('Anne');
  await member.profile.rename('Baba');
  await owner.household.create();
  await member.household.join((await owner.household.current())?.inviteCode ?? '');

  await seedLedger(owner, member);
  await member.sync.now();
  await owner.sync.now();
  await seedReminders(owner);
  await seedPlanning(owner);
  await seedPortfolio(owner);
  await seedCards(owner);
  await owner.sync.now();
}

/** Returns the sample accounts' addresses. A server that already has them is left as it is. */
export async function seedDemo(server: MailingServer) {
  const owner = await signInPhone(server, ACCOUNTS[0]);
  if (!owner.user.getState().householdId)
    await seedHousehold(owner, await signInPhone(server, ACCOUNTS[1]));
  return ACCOUNTS;
}
