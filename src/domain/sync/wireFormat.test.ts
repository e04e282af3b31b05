import { range } from 'es-toolkit';
import { CENTER_CIRCLE } from 'dev/sampleData/builders';
import { createEntry } from 'src/domain/editing';
import type { Issue } from 'src/types/records';
import { createIssue, createPhoto } from 'test/support/factories';
import { encodeChangePayload, MAX_PAYLOAD_BYTE_COUNT } from './changePayload';
import { decodeDocument, encodeDocument } from './documents';

function createChangeRecords(count: number, fields: Partial<Issue> = {}) {
  return range(count).map(() => ({
    collection: 'issues' as const,
    ...createEntry('issues', createIssue(fields), 0),
  }));
}

it('puts at most 100 records in a change', () => {
  const { payload, recordCount } = encodeChangePayload(
    createChangeRecords(101),
  );

  expect(recordCount).toBe(100);
  expect(JSON.parse(payload)).toHaveLength(100);
});

it.each(['a', '%', '壁', '🏠', '"'])(
  'fills a change up to 200 KB with text of %s',
  character => {
    const records = createChangeRecords(100, {
      description: character.repeat(2500),
    });

    const byteCount = Buffer.byteLength(encodeChangePayload(records).payload);

    expect(byteCount).toBeLessThanOrEqual(MAX_PAYLOAD_BYTE_COUNT);
    expect(byteCount).toBeGreaterThan(MAX_PAYLOAD_BYTE_COUNT * 0.9);
  },
);

it('sends no field outside the synced list', () => {
  const photo = createPhoto();
  const localPhoto = { ...photo, localUri: 'photos/original.jpg' };

  const { payload } = encodeChangePayload([
    { collection: 'photos', ...createEntry('photos', localPhoto, 0) },
  ]);

  expect(JSON.parse(payload)[0].record).toEqual(photo);
});

it('stores markup as a string that decodes to the same marks', () => {
  const version = {
    record: createPhoto({ markup: CENTER_CIRCLE }),
    editedAt: { markup: 1 },
  };

  const document = encodeDocument('photos', version);

  expect(document.markup).toEqual(expect.any(String));
  expect(decodeDocument('photos', document)).toEqual(version);
});
