export function createFakeSyncGateway() {
  return {};
}
