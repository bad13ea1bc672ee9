import type { ServiceContext } from '../context';
import { getSyncRunner } from './syncRunner';

/** Runs one sync, after the one in progress if any. A build without a relay only purges. Never rejects. */
export function syncOnce(context: ServiceContext): Promise<void> {
  return getSyncRunner(context).runSync();
}

/** Syncs with the user's consent to upload everything to the cloud copy of `epoch`. Any other copy asks again. */
export function confirmUpload(context: ServiceContext, epoch: string): Promise<void> {
  getSyncRunner(context).confirmEpoch(epoch);
  return syncOnce(context);
}

/** Shows the platform's account chooser, then syncs if the user completed it. */
export async function connectAccount(context: ServiceContext): Promise<void> {
  if (await context.adapters.relay.identity.connectAccount()) await syncOnce(context);
}
