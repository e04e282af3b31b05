export function createFakeAccountGateway() {
  return {};
}
