export function createFakeSharingGateway() {
  return {};
}
