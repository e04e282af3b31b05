export interface SyncGateway {}
