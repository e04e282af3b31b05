import { yupResolver } from '@hookform/resolvers/yup';
import { pick } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { reportTextsSchema } from 'src/domain/reportSchemas';
import { tryAction } from 'src/hooks/toasts';
import { useToday } from 'src/hooks/useAppState';
import { useRecordSnapshot } from 'src/hooks/useRecordSnapshot';
import { useServices } from 'src/hooks/useServices';
import {
  collectReportContent,
  getDefaultReportOptions,
} from 'src/services/report/reportContent';
import type { Workspace } from 'src/store/workspace';
import type {
  ReportContent,
  ReportScope,
  ReportTexts,
  Signature,
} from 'src/types/report';

const TEXT_NAMES = ['title', 'preparedBy', 'summary'] as const;
const preparedBySchema = reportTextsSchema.pick(['preparedBy']);

export interface ReportForm {
  texts: UseFormReturn<ReportTexts>;
  isValid: boolean;
  /** Undefined when the project or the assignee no longer exists. */
  content: ReportContent | undefined;
  setSignature(signature: Signature | null): void;
}

function useRememberPreparedBy(preparedBy: string | null): void {
  const { settings } = useServices().stores;
  useEffect(() => {
    const hasChanged = preparedBy !== settings.getState().preparedBy;
    if (hasChanged && preparedBySchema.isValidSync({ preparedBy })) {
      tryAction(() => settings.update(preparedBySchema.cast({ preparedBy })));
    }
  }, [preparedBy, settings]);
}

/**
 * The options on screen. The title, summary and signature are written for one
 * recipient, so they live only in this hook's state.
 */
export function useReportForm(scope: ReportScope): ReportForm {
  const settings = useStore(useServices().stores.settings);
  const today = useToday();
  const [signature, setSignature] = useState<Signature | null>(null);
  const texts = useForm<ReportTexts>({
    mode: 'onChange',
    defaultValues: pick(getDefaultReportOptions(settings, scope), TEXT_NAMES),
    resolver: yupResolver(reportTextsSchema),
  });
  const [title, preparedBy, summary] = useWatch({
    control: texts.control,
    name: TEXT_NAMES,
  });

  const collectContent = useCallback(
    (workspace: Workspace) => {
      const options = {
        ...getDefaultReportOptions(settings, scope),
        ...reportTextsSchema.cast(
          { title, preparedBy, summary },
          { assert: false },
        ),
        signature,
      };
      return collectReportContent(workspace, options, today);
    },
    [settings, scope, title, preparedBy, summary, signature, today],
  );

  useRememberPreparedBy(preparedBy);

  return {
    texts,
    isValid: reportTextsSchema.isValidSync({ title, preparedBy, summary }),
    content: useRecordSnapshot(collectContent),
    setSignature,
  };
}
