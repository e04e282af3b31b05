import * as yup from 'yup';
import type {
  AssigneeFields,
  IssueFields,
  IssueStatus,
  Priority,
  ProjectFields,
} from 'src/types/records';
import { isLocalDate } from './dates';
import { AppError } from './errors';
import { MAX_TEXT_LENGTHS } from './limits';
import { formatCount } from './text';

// Forms, store actions and the server validate with these schemas.

/** Normalises line breaks and removes the invisible characters of pasted text. */
function cleanText(text: string): string {
  return text
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .normalize('NFC')
    .trim();
}

export function createMultilineSchema(
  maxLength: number,
): yup.StringSchema<string | null> {
  return yup
    .string()
    .transform(value =>
      typeof value === 'string' ? cleanText(value) || null : value,
    )
    .max(maxLength, `Use ${formatCount(maxLength, 'character')} or fewer.`)
    .nullable()
    .defined();
}

/** Optional text on one line. Blank text becomes null. */
export function createLineSchema(
  maxLength: number = MAX_TEXT_LENGTHS.shortText,
): yup.StringSchema<string | null> {
  return createMultilineSchema(maxLength).transform(value =>
    typeof value === 'string' ? value.replace(/\s+/g, ' ') : value,
  );
}

export const emailSchema = createLineSchema()
  .lowercase()
  .matches(
    /^[^\s@<>,;:]+@[^\s@<>,;:]+\.[^\s@<>,;:.]+$/,
    'Enter an e-mail address like name@example.com.',
  );

const nameSchema = createLineSchema(MAX_TEXT_LENGTHS.name).required(
  'Enter a name.',
);

export const groupSchema: yup.ObjectSchema<{ name: string }> = yup.object({
  name: nameSchema,
});

export const projectSchema: yup.ObjectSchema<ProjectFields> = yup.object({
  name: nameSchema,
  siteAddress: createLineSchema(),
  reference: createLineSchema(),
});

export const assigneeSchema: yup.ObjectSchema<AssigneeFields> = yup.object({
  name: nameSchema,
  company: createLineSchema(),
  trade: createLineSchema(),
  phone: createLineSchema(),
  email: emailSchema,
});

export const issueSchema: yup.ObjectSchema<IssueFields> = yup.object({
  title: createLineSchema(MAX_TEXT_LENGTHS.title).required('Enter a title.'),
  description: createMultilineSchema(MAX_TEXT_LENGTHS.description),
  location: createLineSchema(),
  priority: yup.string<Priority>().oneOf(['low', 'medium', 'high']).required(),
  status: yup
    .string<IssueStatus>()
    .oneOf(['open', 'in_progress', 'complete'])
    .required(),
  dueDate: yup
    .string()
    .nullable()
    .defined()
    .test(
      'date',
      'Choose a valid date.',
      value => value === null || isLocalDate(value),
    ),
  assigneeId: yup.string().uuid().nullable().defined(),
});

/** Returns the cleaned `input`, or throws an `invalid_input` AppError. */
export function parseInput<T>(schema: yup.Schema<T>, input: unknown): T {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (yup.ValidationError.isError(error)) {
      throw new AppError(
        'invalid_input',
        `field=${error.path} failed rule=${error.type}`,
        error.message,
      );
    }
    throw error;
  }
}

/** Like parseInput, for only the fields that `changes` contains. */
export function parseChanges<T extends yup.AnyObject>(
  schema: yup.ObjectSchema<T>,
  changes: Partial<T>,
): Partial<T> {
  const changedSchema: yup.Schema = schema.pick(Object.keys(changes));
  return parseInput<Partial<T>>(changedSchema, changes);
}
