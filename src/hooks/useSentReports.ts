import { useStore } from 'zustand';
import type { Report } from 'src/types/report';
import { useWorkspace } from './useWorkspace';

/** The project's shared and printed reports, newest first. */
export function useSentReports(projectId: string): Report[] {
  return Object.values(useStore(useWorkspace().reports))
    .filter(report => report.projectId === projectId)
    .sort((first, second) => second.createdAt - first.createdAt);
}
