import type { Entitlement, Receipt } from '@oddtrack/shared';
import type { ServerServices } from '../services/types';
import { changeRecords } from '../store/pro/draft';
import { signEntitlementToken } from './entitlementToken';
import type { InstallProof } from './installProof';
import { ownInstall } from './ownership';
import { askStoreAgain } from './recheck';
import { subscriptionHeldBy, takeSeat } from './seats';
import { isPaid, recordStanding } from './subscriptions';
import type { Subscription } from './types';

interface Enquiry {
  install: InstallProof;
  receipt?: Receipt;
  nowS: number;
}

export async function checkEntitlement(services: ServerServices, enquiry: Enquiry): Promise<Entitlement> {
  const { install, nowS } = enquiry;
  const subscription = await subscriptionOf(services, enquiry);
  if (!isPaid(subscription, nowS))
    return { pro: false, plan: null, expiresAt: null, checkedAt: nowS, token: null };

  const { plan, paidUntil } = subscription;
  const token = await signEntitlementToken({ signingKey: services.signingKey, install, nowS }, paidUntil);
  return { pro: true, plan, expiresAt: paidUntil, checkedAt: nowS, token };
}

async function subscriptionOf(services: ServerServices, enquiry: Enquiry): Promise<Subscription | null> {
  const held = await changeRecords(services.db, async (draft) =>
    subscriptionHeldBy(draft, await ownInstall(draft, enquiry.install)),
  );
  const redeemed = enquiry.receipt && (await redeem(services, enquiry.receipt, enquiry));
  return redeemed ?? (held && refresh(services, held, enquiry));
}

async function redeem({ db, receipts }: ServerServices, receipt: Receipt, { install, nowS }: Enquiry) {
  const purchase = await receipts.purchaseOf(receipt);
  const standing = await receipts.standingOf(purchase, nowS);
  return changeRecords(db, async (draft) => {
    const subscription = await recordStanding(draft, purchase, standing, nowS);
    const own = await ownInstall(draft, install);
    // An unpaid purchase is kept, as its payment may be pending, but never in place of a running one.
    if (!isPaid(subscription, nowS) && own.paidUntil !== null) return null;
    await takeSeat(draft, subscription, own, nowS);
    return subscription;
  });
}

async function refresh({ db, receipts }: ServerServices, held: Subscription, { install, nowS }: Enquiry) {
  const standing = await askStoreAgain(receipts, held, nowS).catch((error: unknown) => {
    if (isPaid(held, nowS)) return null;
    throw error;
  });
  // A store's outage takes nothing away from a period that is paid for.
  if (!standing) return held;

  return changeRecords(db, async (draft) => {
    const subscription = await recordStanding(draft, held.purchase, standing, nowS);
    const own = await ownInstall(draft, install);
    // Another request may have moved the install while the store was being asked.
    if (own.subscriptionId !== held.id) return subscriptionHeldBy(draft, own);
    await takeSeat(draft, subscription, own, nowS);
    return subscription;
  });
}
