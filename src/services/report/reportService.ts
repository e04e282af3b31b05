import type { ServiceContext } from 'src/services/serviceContext';

import type { Unsubscribe } from 'src/types/common';

export interface ReportService {
  start(): Unsubscribe;
}

export function createReportService(_context: ServiceContext): ReportService {
  return { start: () => () => {} };
}
