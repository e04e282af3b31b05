import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { addProject } from 'dev/sampleData/builders';
import { getDraftContent } from 'src/services/drafts/draftContent';
import { createDraftService } from 'src/services/drafts/draftService';
import { createServiceContext } from 'src/services/serviceContext';
import { listIssues, listPhotos } from 'src/store/queries';
import type { DraftTarget } from 'src/types/draft';
import { createTestContext, type TestDevice } from './testDevice';

/** Returns a small grey JPEG. `width` tells photos apart. */
export function createJpeg(width = 80) {
  const create = {
    width,
    height: 60,
    channels: 3,
    background: 'grey',
  } as const;
  return sharp({ create }).jpeg().toBuffer();
}

/** Makes `images` the next result of the camera or the library. */
export function queuePick(
  { controls, rootDirectory }: TestDevice,
  images: Buffer[],
  isResultDropped = false,
) {
  const paths = images.map(image => {
    const path = `${rootDirectory}/${randomUUID()}`;
    writeFileSync(path, image);
    return path;
  });
  controls.setState(({ queuedPicks }) => ({
    queuedPicks: [...queuedPicks, { paths, isResultDropped }],
  }));
}

/** Loads what `device` has stored, as a launch does. */
export function loadDraftContext(
  device: TestDevice & { groupId: string; target: DraftTarget },
) {
  const { target } = device;
  const context = createServiceContext(device.adapters);
  const drafts = createDraftService(context);
  const workspace = context.stores.workspaces.getActive();
  const getDraft = () => workspace.drafts.getState()[target.issueId];
  return {
    ...device,
    ...context,
    drafts,
    workspace,
    getDraft,
    getContent: () => getDraftContent(workspace, target, getDraft()),
    listSavedIssues: () => listIssues(workspace, target.projectId),
    listSavedPhotos: () => listPhotos(workspace, target.issueId),
    async pickPhotos(photoCount = 1) {
      queuePick(device, Array(photoCount).fill(await createJpeg()));
      return (await drafts.addPhotos(target, 'library')).photoIds;
    },
  };
}

/** A device with one project, and a `target` for a new issue in it. */
export function createDraftContext() {
  const context = createTestContext();
  const { id: projectId, groupId } = addProject(context);
  const target = { projectId, issueId: randomUUID() };
  return loadDraftContext({ ...context, groupId, target });
}

/** Like createDraftContext, with `target` saved as "Loose hinge". */
export async function createSavedIssueContext(photoCount = 0) {
  const context = createDraftContext();
  const { drafts, photos, target } = context;
  drafts.changeFields(target, { title: 'Loose hinge' });
  const photoIds = await context.pickPhotos(photoCount);
  const issue = await drafts.saveIssue(target);
  await photos.waitForPreparedImages();
  return { ...context, issue, photoIds };
}

export type DraftContext = ReturnType<typeof loadDraftContext>;
