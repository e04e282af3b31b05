import { CENTER_CIRCLE } from 'dev/sampleData/builders';
import {
  createDraftContext,
  createSavedIssueContext,
  loadDraftContext,
} from 'test/support/draftContext';

async function createUnsavedPhotoContext() {
  const context = createDraftContext();
  return { ...context, photoIds: await context.pickPhotos() };
}

describe.each([
  ['an unsaved photo', createUnsavedPhotoContext],
  ['a saved photo', () => createSavedIssueContext(1)],
])('saveMarkup on %s', (_name, createContext) => {
  async function createMarkupContext() {
    const context = await createContext();
    const params = {
      issueId: context.target.issueId,
      photoId: context.photoIds[0],
    };
    const readMarkup = () =>
      loadDraftContext(context).getContent().photos[0].markup;
    return { ...context, params, readMarkup };
  }

  it('stores the marks for the next launch', async () => {
    const { drafts, params, readMarkup } = await createMarkupContext();

    await drafts.saveMarkup(params, CENTER_CIRCLE);

    expect(readMarkup()).toEqual(CENTER_CIRCLE);
  });

  it('keeps the marks when flattening fails', async () => {
    const { controls, drafts, params, readMarkup } =
      await createMarkupContext();
    controls.setState({ isFlattenFailing: true });

    await expect(
      drafts.saveMarkup(params, CENTER_CIRCLE),
    ).rejects.toMatchObject({ code: 'flatten_failed' });

    expect(readMarkup()).toEqual(CENTER_CIRCLE);
  });

  it('refuses more marks than a record can hold', async () => {
    const { drafts, params } = await createMarkupContext();

    await expect(
      drafts.saveMarkup(params, Array(5000).fill(CENTER_CIRCLE[0])),
    ).rejects.toMatchObject({ code: 'markup_too_large' });
  });
});
