import type { AccountGateway } from './account';
import type { Billing } from './billing';
import type { DeviceAdapters } from './device';
import type { MediaStore } from './media';
import type { Reminders } from './reminders';
import type { SharingGateway } from './sharing';
import type { SyncGateway } from './sync';
import type { NativeViews } from './views';

export interface LegalLinks {
  termsUrl: string;
  privacyUrl: string;
}

export interface ServiceAdapters extends DeviceAdapters {
  reminders: Reminders;
  accountGateway: AccountGateway;
  syncGateway: SyncGateway;
  sharingGateway: SharingGateway;
  mediaStore: MediaStore;
  billing: Billing;
}

/** Everything that an entry point hands to the app. */
export interface Adapters extends ServiceAdapters {
  views: NativeViews;
  legalLinks: LegalLinks;
}
