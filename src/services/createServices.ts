import { memoize } from 'es-toolkit';
import { combineSubscriptions } from 'src/store/subscriptions';
import type { Adapters, ServiceAdapters } from 'src/types/adapters';
import type { Unsubscribe } from 'src/types/common';
import {
  createAccountService,
  type AccountService,
} from './account/accountService';
import {
  createBackupService,
  type BackupService,
} from './backup/backupService';
import { createDraftService, type DraftService } from './drafts/draftService';
import { createMediaService, type MediaService } from './media/mediaService';
import {
  createReminderService,
  type ReminderService,
} from './reminders/reminderService';
import {
  createReportService,
  type ReportService,
} from './report/reportService';
import { createServiceContext, type ServiceContext } from './serviceContext';
import {
  createSharingService,
  type SharingService,
} from './sharing/sharingService';
import {
  createSubscriptionService,
  type SubscriptionService,
} from './subscription/subscriptionService';
import { createSyncService, type SyncService } from './sync/syncService';
import { startTimeUpdates } from './timeUpdates';

export interface Services<A extends ServiceAdapters = ServiceAdapters>
  extends ServiceContext<A> {
  account: AccountService;
  backup: BackupService;
  drafts: DraftService;
  media: MediaService;
  reminders: ReminderService;
  reports: ReportService;
  sharing: SharingService;
  subscription: SubscriptionService;
  sync: SyncService;
}

/** Loads the stored data. Nothing runs in the background until startServices. */
export function createServices<A extends ServiceAdapters>(
  adapters: A,
): Services<A> {
  const context = createServiceContext(adapters);
  const backup = createBackupService(context);
  const drafts = createDraftService(context);
  const media = createMediaService(context);
  const sync = createSyncService(context);
  const account = createAccountService(context, {
    backup,
    drafts,
    media,
    sync,
  });
  return {
    ...context,
    account,
    backup,
    drafts,
    media,
    sync,
    reminders: createReminderService(context),
    reports: createReportService(context),
    sharing: createSharingService(context, sync),
    subscription: createSubscriptionService(context, account),
  };
}

/**
 * Returns the same services for the same adapters. Android can recreate the
 * activity, and so remount the app, while the services await the camera.
 */
export const getServices = memoize(createServices<Adapters>);

/** Call it after a restored backup has been imported. */
export function startServices(services: Services): Unsubscribe {
  return combineSubscriptions([
    startTimeUpdates(services),
    services.account.start(),
    services.subscription.start(),
    services.drafts.start(),
    services.reports.start(),
    services.reminders.start(),
    services.sync.start(),
    services.media.start(),
    services.backup.start(),
  ]);
}
