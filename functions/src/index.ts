export * from './account/endpoints';
export * from './billing/endpoints';
export * from './media/endpoints';
export * from './sharing/endpoints';
export * from './sync/endpoints';
