import type { ServiceContext } from 'src/services/serviceContext';
import { openJsonStorage } from 'src/store/jsonStorage';
import type { QuarantinedValue } from 'src/store/quarantine';
import type { Workspace } from 'src/store/workspace';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;

export function listQuarantinedSettings({
  adapters,
}: ServiceContext): QuarantinedValue[] {
  const storage = openJsonStorage(adapters.openStorage('settings'));
  return storage.listQuarantinedValues();
}

/**
 * The ids that occur anywhere in a draft or a quarantined value. The text is
 * searched, because a quarantined value cannot be parsed.
 */
export function getProtectedIds({ drafts, storage }: Workspace): Set<string> {
  const texts = [
    JSON.stringify(drafts.getState()),
    ...storage.listQuarantinedValues().flatMap(({ key, text }) => [key, text]),
  ];
  return new Set(texts.flatMap(text => text.match(UUID_PATTERN) ?? []));
}
