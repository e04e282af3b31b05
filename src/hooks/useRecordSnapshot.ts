import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Workspace } from 'src/store/workspace';
import { useWorkspace } from './useWorkspace';

/**
 * Like useRecords, for a costly query that returns new nested objects. It runs
 * `query`, which must be memoised, once per revision of the records.
 */
export function useRecordSnapshot<T>(query: (workspace: Workspace) => T): T {
  const workspace = useWorkspace();
  const { revision } = useStore(workspace.records);
  // `revision` is in the result so that exhaustive-deps accepts the dependency.
  return useMemo(
    () => ({ revision, snapshot: query(workspace) }),
    [query, revision, workspace],
  ).snapshot;
}
