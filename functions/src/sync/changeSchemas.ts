import { attempt, mapValues } from 'es-toolkit';
import * as yup from 'yup';
import { FIELD_GROUPS } from 'src/domain/fieldGroups';
import { MAX_MARKUP_JSON_LENGTH } from 'src/domain/limits';
import { MARK_COLORS } from 'src/domain/markup/markStyle';
import { getRemoteKey } from 'src/domain/media';
import {
  assigneeSchema,
  issueSchema,
  parseInput,
  projectSchema,
} from 'src/domain/schemas';
import { MAX_CHANGE_RECORD_COUNT } from 'src/domain/sync/changePayload';
import { CHILD_COLLECTION_NAMES } from 'src/domain/sync/documents';
import type { Mark } from 'src/types/markup';
import type { ChangeRecord } from 'src/types/sync';

const MAX_TIMESTAMP = Date.UTC(9999, 0);
const MAX_SEQUENCE_NUMBER = 1_000_000;
const MAX_PHOTO_EDGE = 4096;

// Lower case only: ids become file names, and some file systems ignore case.
const idSchema = yup.string().uuid().lowercase().strict().required();
const timestampSchema = yup.number().min(0).max(MAX_TIMESTAMP).required();
const sequenceSchema = yup
  .number()
  .integer()
  .max(MAX_SEQUENCE_NUMBER)
  .required();
const edgeSchema = yup.number().min(1).max(MAX_PHOTO_EDGE).required();

const baseFields = {
  id: idSchema,
  groupId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: yup.boolean().required(),
};

// A photo can have thousands of points, for which a yup schema is too slow.
function isMark({ tool, color, points }: Mark): boolean {
  const hasValidPointCount = ['arrow', 'circle', 'rectangle'].includes(tool)
    ? points?.length === 2
    : tool === 'pen' && points?.length > 0;
  return (
    Object.keys(MARK_COLORS).includes(color) &&
    Array.isArray(points) &&
    hasValidPointCount &&
    points.every(point => Number.isFinite(point?.x) && Number.isFinite(point.y))
  );
}

const RECORD_SCHEMAS = {
  projects: projectSchema.shape(baseFields),
  assignees: assigneeSchema.shape(baseFields),
  issues: issueSchema.shape({
    ...baseFields,
    projectId: idSchema,
    number: sequenceSchema.min(1),
    completedAt: timestampSchema.nullable(),
  }),
  photos: yup.object({
    ...baseFields,
    issueId: idSchema,
    width: edgeSchema,
    height: edgeSchema,
    order: sequenceSchema.min(0),
    isAfter: yup.boolean().required(),
    markup: yup
      .array()
      .required()
      .test(
        'size',
        marks => JSON.stringify(marks).length <= MAX_MARKUP_JSON_LENGTH,
      )
      .test('marks', marks => marks.every(mark => mark && isMark(mark))),
    remoteKey: yup
      .string()
      .nullable()
      .defined()
      .test(
        'key',
        (key, { parent }) => key === null || key === getRemoteKey(parent),
      ),
  }),
};

const CHANGE_RECORD_SCHEMAS = mapValues(RECORD_SCHEMAS, (schema, collection) =>
  yup.object({
    record: schema,
    editedAt: yup.object(
      mapValues(FIELD_GROUPS[collection], () => timestampSchema),
    ),
    hasSynced: yup.boolean().required(),
  }),
);

const collectionSchema = yup.object({
  collection: yup.string().oneOf(CHILD_COLLECTION_NAMES).required(),
});

function parseChangeRecord(item: unknown): ChangeRecord {
  const { collection } = parseInput(collectionSchema, item);
  const schema: yup.Schema = CHANGE_RECORD_SCHEMAS[collection];
  return { ...parseInput<ChangeRecord>(schema, item), collection };
}

/**
 * Returns the cleaned records of `payload`, with null in place of each invalid
 * one. Returns null when `payload` is not an array of a permitted length.
 */
export function parseChangePayload(
  payload: string,
  groupId: string,
): (ChangeRecord | null)[] | null {
  const [, items] = attempt((): unknown => JSON.parse(payload));
  if (!Array.isArray(items) || items.length > MAX_CHANGE_RECORD_COUNT) {
    return null;
  }
  return items.map(item => {
    const [, changeRecord] = attempt(() => parseChangeRecord(item));
    return changeRecord?.record.groupId === groupId ? changeRecord : null;
  });
}
