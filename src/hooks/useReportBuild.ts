import { useIsFocused } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { getUserMessage } from 'src/domain/errors';
import type { Report, ReportContent } from 'src/types/report';
import { useServices } from './useServices';

/** Lets typing pause before the PDF is built again. */
const REBUILD_DELAY_MS = 500;

export type BuildState =
  | { status: 'building'; percent: number }
  | { status: 'ready'; reports: Report[] }
  | { status: 'failed'; message: string }
  | { status: 'cancelled' };

export interface ReportBuild {
  /** Keeps its identity until what the reports show changes. */
  contents: ReportContent[];
  state: BuildState;
  /** One per content when the state is `ready`, and otherwise empty. */
  reports: Report[];
  cancel(): void;
  restart(): void;
}

interface BuildJob {
  contents: ReportContent[];
  isCancelled?: boolean;
}

const INITIAL_STATE: BuildState = { status: 'building', percent: 0 };
const CANCELLED_STATE: BuildState = { status: 'cancelled' };

/** Returns the previous value for as long as `value` deeply equals it. */
function useStableValue<T>(value: T): T {
  const [memo, setMemo] = useState({ value, stableValue: value });
  if (memo.value === value) {
    return memo.stableValue;
  }
  const stableValue = isEqual(memo.value, value) ? memo.stableValue : value;
  setMemo({ value, stableValue });
  return stableValue;
}

/** Runs `job`, and discards its previews when it is replaced or unmounted. */
function useBuildJob(job: BuildJob): BuildState {
  const { buildReports, discardPreview } = useServices().reports;
  const [result, setResult] = useState({ job, state: INITIAL_STATE });

  useEffect(() => {
    if (job.isCancelled) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    let shownPercent = 0;

    function setState(state: BuildState): void {
      if (!signal.aborted) {
        setResult({ job, state });
      }
    }

    function onProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent > shownPercent) {
        shownPercent = percent;
        setState({ status: 'building', percent });
      }
    }

    const build = buildReports(job.contents, { signal, onProgress }).then(
      reports => {
        setState({ status: 'ready', reports });
        return reports;
      },
      error => {
        setState({ status: 'failed', message: getUserMessage(error) });
        return [];
      },
    );
    return () => {
      controller.abort();
      build.then(reports => reports.forEach(discardPreview));
    };
  }, [buildReports, discardPreview, job]);

  if (job.isCancelled) {
    return CANCELLED_STATE;
  }
  return result.job === job ? result.state : INITIAL_STATE;
}

/**
 * Keeps a preview of each of `latestContents`, which must be memoised. The state
 * is `building` from the moment they change, so a ready report always matches
 * them. The rebuild waits while `isPaused` is true or the screen is covered.
 */
export function useReportBuild(
  latestContents: ReportContent[],
  isPaused = false,
): ReportBuild {
  const contents = useStableValue(latestContents);
  const [job, setJob] = useState<BuildJob>({ contents });
  const jobState = useBuildJob(job);
  const isStale = job.contents !== contents;
  const state = isStale ? INITIAL_STATE : jobState;
  const shouldRebuild = useIsFocused() && isStale && !isPaused;

  useEffect(() => {
    if (shouldRebuild) {
      const timer = setTimeout(() => setJob({ contents }), REBUILD_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [contents, shouldRebuild]);

  return {
    contents,
    state,
    reports: state.status === 'ready' ? state.reports : [],
    cancel: () => setJob({ contents, isCancelled: true }),
    restart: () => setJob({ contents }),
  };
}
