import * as yup from 'yup';
import type { ReportTexts } from 'src/types/report';
import type { Settings } from 'src/types/settings';
import { MAX_TEXT_LENGTHS } from './limits';
import { createLineSchema, createMultilineSchema } from './schemas';

export const reportTextsSchema: yup.ObjectSchema<ReportTexts> = yup.object({
  title: createLineSchema(MAX_TEXT_LENGTHS.title).required('Enter a title.'),
  preparedBy: createLineSchema(),
  summary: createMultilineSchema(MAX_TEXT_LENGTHS.summary),
});

export type CompanyFields = Pick<Settings, 'companyName'>;

export const companySchema: yup.ObjectSchema<CompanyFields> = yup.object({
  companyName: createLineSchema(),
});
