import { createActions, type Actions } from 'src/store/actions/createActions';
import { createStores, type Stores } from 'src/store/createStores';
import type { DeviceAdapters } from 'src/types/device';
import { createPhotoService, type PhotoService } from './photos/photoService';

/** What every service builds on. Each app instance has its own. */
export interface ServiceContext<A extends DeviceAdapters = DeviceAdapters> {
  adapters: A;
  stores: Stores;
  actions: Actions;
  photos: PhotoService;
}

export function createServiceContext<A extends DeviceAdapters>(
  adapters: A,
): ServiceContext<A> {
  const stores = createStores(adapters);
  return {
    adapters,
    stores,
    actions: createActions(stores, adapters.clock),
    photos: createPhotoService(adapters, stores),
  };
}
