import { delay } from 'es-toolkit';
import { addPhoto } from 'dev/sampleData/builders';
import { convertHtmlWithoutBrowser } from 'test/fakes/fakePdfConverter';
import { createReportContext } from 'test/support/reportSupport';
import { waitUntil } from 'test/support/waitUntil';

function createContext() {
  const convertHtml = jest.fn(convertHtmlWithoutBrowser);
  const context = createReportContext({ convertHtml });
  context.addIssue();
  return { ...context, convertHtml, content: context.collectContent() };
}

afterEach(() => jest.useRealTimers());

it('refuses an empty selection with "No issues match"', async () => {
  const result = createContext().buildReport({ filter: { kind: 'overdue' } });

  await expect(result).rejects.toMatchObject({
    userMessage: 'No issues match',
  });
});

it('reports progress across several reports', async () => {
  const { reports, content } = createContext();
  const onProgress = jest.fn();

  await reports.buildReports([content, content], { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

it('runs one conversion at a time', async () => {
  const { convertHtml, buildReport } = createContext();
  const events: string[] = [];
  convertHtml.mockImplementation((...args) => {
    events.push('start');
    return convertHtmlWithoutBrowser(...args).finally(() => events.push('end'));
  });

  await Promise.all([buildReport(), buildReport()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('lets the conversion end before failing on an unreadable photo', async () => {
  const context = createContext();
  await addPhoto(context, context.addIssue().id);
  jest
    .spyOn(context.adapters.files, 'readBytes')
    .mockRejectedValue(new Error('EIO'));
  const events: string[] = [];
  context.convertHtml.mockImplementation(async (...args) => {
    await delay(300);
    events.push('converted');
    return convertHtmlWithoutBrowser(...args);
  });

  await context.buildReport().catch(() => events.push('failed'));

  expect(events).toEqual(['converted', 'failed']);
});

it('names a full disk as the cause when the PDF cannot be written', async () => {
  const { controls, convertHtml, buildReport } = createContext();
  convertHtml.mockImplementation((...args) => {
    controls.setState({ isDiskFull: true });
    return convertHtmlWithoutBrowser(...args);
  });

  await expect(buildReport()).rejects.toMatchObject({ code: 'storage_full' });
});

it('rejects a PDF that lacks pages', async () => {
  const { convertHtml, buildReport } = createContext();
  convertHtml.mockImplementation(async (...args) => ({
    ...(await convertHtmlWithoutBrowser(...args)),
    pageCount: 1,
  }));

  await expect(buildReport()).rejects.toMatchObject({ code: 'pdf_failed' });
});

describe('a conversion that hangs', () => {
  async function runUntilTimeout() {
    const context = createContext();
    context.convertHtml.mockReturnValueOnce(new Promise(() => {}));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const result = context.buildReport().catch(error => error);
    await waitUntil(() => context.convertHtml.mock.calls.length > 0);
    jest.runOnlyPendingTimers();
    return { ...context, error: await result };
  }

  it('fails after the timeout', async () => {
    const { error } = await runUntilTimeout();

    expect(error).toMatchObject({ code: 'pdf_failed' });
  });

  it('does not block a retry', async () => {
    const { buildReport } = await runUntilTimeout();

    expect(await buildReport()).toMatchObject({ issueCount: 1 });
  });
});

describe('cancellation after the first of two reports', () => {
  async function runUntilCancelled() {
    const context = createContext();
    const { reports, content } = context;
    const controller = new AbortController();
    const error = await reports
      .buildReports([content, content], {
        signal: controller.signal,
        onProgress: fraction => fraction >= 0.5 && controller.abort(),
      })
      .catch(reason => reason);
    return { ...context, error };
  }

  it('rejects', async () => {
    const { error } = await runUntilCancelled();

    expect(error).toMatchObject({ code: 'cancelled' });
  });

  it('starts no further conversion', async () => {
    const { convertHtml } = await runUntilCancelled();

    expect(convertHtml).toHaveBeenCalledTimes(1);
  });

  it('leaves no file', async () => {
    const { listPdfPaths } = await runUntilCancelled();

    expect(await listPdfPaths()).toEqual([]);
  });
});
