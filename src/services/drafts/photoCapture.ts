import { compact, maxBy, sortBy } from 'es-toolkit';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { AppError } from 'src/domain/errors';
import { MAX_PHOTOS_PER_ISSUE } from 'src/domain/limits';
import { assertPhotoCount } from 'src/domain/photoCount';
import { formatCount } from 'src/domain/text';
import type { ServiceContext } from 'src/services/serviceContext';
import type { ReadonlyStore } from 'src/store/storedValue';
import type { Workspace } from 'src/store/workspace';
import type { ImageSource, PickResult } from 'src/types/device';
import type { DraftTarget } from 'src/types/draft';
import { getDraftContent } from './draftContent';
import type { DraftStore } from './draftStore';

/** Some file systems round modification times down to the second. */
const MODIFIED_AT_TOLERANCE_MS = 1000;

export interface CaptureResult {
  status: PickResult['status'];
  photoIds: string[];
}

/** A picked file that is queued for resizing or being resized. */
export interface PendingImport {
  issueId: string;
  /** Resolves to the photo's id, or to null when the draft was discarded. */
  result: Promise<string | null>;
}

export interface PhotoCapture {
  pendingImports: ReadonlyStore<PendingImport[]>;
  addPhotos(target: DraftTarget, source: ImageSource): Promise<CaptureResult>;
  /** Rejects when a pending import fails. */
  waitForImports(issueId: string): Promise<void>;
  /** Imports the files that a picker wrote but a killed app never stored. */
  recoverPickedFiles(workspace: Workspace): Promise<void>;
}

export function createPhotoCapture(
  { adapters, stores, photos }: ServiceContext,
  { findDraft, writeDraft, updateDraft }: DraftStore,
): PhotoCapture {
  const { clock, files, imagePicker } = adapters;
  // One at a time keeps the picked order and bounds the decoder's memory.
  const importQueue = new PQueue({ concurrency: 1 });
  const pendingImports = createStore<PendingImport[]>(() => []);
  const pickingIssueIds = new Set<string>();

  function listImports(issueId: string): PendingImport[] {
    return pendingImports.getState().filter(item => item.issueId === issueId);
  }

  async function importFile(
    workspace: Workspace,
    target: DraftTarget,
    path: string,
  ): Promise<string | null> {
    const photo = await photos.importPhoto(workspace, path);
    const draft = findDraft(workspace, target.issueId);
    if (!draft) {
      await photos.removePhotoFiles(workspace, photo.id);
      return null;
    }
    const { issue, fields } = getDraftContent(workspace, target, draft);
    const isAfter = issue !== undefined && fields.status === 'complete';
    writeDraft(workspace, {
      ...draft,
      photos: [...draft.photos, { ...photo, isAfter }],
    });
    return photo.id;
  }

  function queueImport(
    workspace: Workspace,
    target: DraftTarget,
    path: string,
  ): Promise<string | null> {
    const result: Promise<string | null> = importQueue
      .add(() => importFile(workspace, target, path))
      .finally(() =>
        pendingImports.setState(
          items => items.filter(item => item.result !== result),
          true,
        ),
      );
    pendingImports.setState(
      items => [...items, { issueId: target.issueId, result }],
      true,
    );
    return result.finally(() => files.removePath(path));
  }

  /** Imports every readable file, then rejects with the first failure. */
  async function importFiles(
    workspace: Workspace,
    target: DraftTarget,
    paths: string[],
  ): Promise<string[]> {
    const results = paths.map(path => queueImport(workspace, target, path));
    await Promise.allSettled(results);
    return compact(await Promise.all(results));
  }

  function countPhotos(workspace: Workspace, target: DraftTarget): number {
    const draft = findDraft(workspace, target.issueId);
    const content = getDraftContent(workspace, target, draft);
    return content.photos.length + listImports(target.issueId).length;
  }

  function isCapturing(issueId: string): boolean {
    return pickingIssueIds.has(issueId) || listImports(issueId).length > 0;
  }

  function finishCapture(workspace: Workspace, issueId: string): void {
    const draft = findDraft(workspace, issueId);
    if (draft && !isCapturing(issueId)) {
      writeDraft(workspace, { ...draft, pickerOpenedAt: null });
    }
  }

  async function openPicker(
    target: DraftTarget,
    source: ImageSource,
    maxCount: number,
  ): Promise<PickResult> {
    updateDraft(target, draft => ({
      pickerOpenedAt: draft.pickerOpenedAt ?? clock.now(),
    }));
    pickingIssueIds.add(target.issueId);
    try {
      return await (source === 'camera'
        ? imagePicker.openCamera()
        : imagePicker.openLibrary(maxCount));
    } finally {
      pickingIssueIds.delete(target.issueId);
    }
  }

  async function capturePhotos(
    workspace: Workspace,
    target: DraftTarget,
    source: ImageSource,
  ): Promise<CaptureResult> {
    const photoCount = countPhotos(workspace, target);
    assertPhotoCount(photoCount + 1);
    const maxCount = MAX_PHOTOS_PER_ISSUE - photoCount;
    const pick = await openPicker(target, source, maxCount);
    if (pick.status !== 'picked') {
      return { status: pick.status, photoIds: [] };
    }
    const { paths, unreadableCount } = pick;
    const photoIds = await importFiles(
      workspace,
      target,
      paths.slice(0, maxCount),
    );
    for (const path of paths.slice(maxCount)) {
      await files.removePath(path);
    }
    assertPhotoCount(photoCount + paths.length);
    if (unreadableCount > 0) {
      throw new AppError(
        'unreadable_image',
        `source=${source} returned unreadableCount=${unreadableCount}`,
        `${formatCount(
          unreadableCount,
          'photo',
        )} could not be read. A photo that is kept in the cloud needs a connection.`,
      );
    }
    return { status: 'picked', photoIds };
  }

  return {
    pendingImports,
    async addPhotos(target, source) {
      // A second call would replace the native picker's only callback.
      if (pickingIssueIds.has(target.issueId)) {
        return { status: 'cancelled', photoIds: [] };
      }
      const workspace = stores.workspaces.getActive();
      try {
        return await capturePhotos(workspace, target, source);
      } finally {
        finishCapture(workspace, target.issueId);
      }
    },
    async waitForImports(issueId) {
      while (listImports(issueId).length > 0) {
        await Promise.all(listImports(issueId).map(item => item.result));
      }
    },
    async recoverPickedFiles(workspace) {
      const interruptedDrafts = Object.values(
        workspace.drafts.getState(),
      ).filter(draft => draft.pickerOpenedAt && !isCapturing(draft.id));
      const draft = maxBy(interruptedDrafts, item => item.pickerOpenedAt ?? 0);
      if (!draft?.pickerOpenedAt) {
        return;
      }
      const minModifiedAt = draft.pickerOpenedAt - MODIFIED_AT_TOLERANCE_MS;
      const target = { projectId: draft.projectId, issueId: draft.id };
      const temporaryFiles = await imagePicker.listTemporaryFiles();
      const paths = sortBy(temporaryFiles, ['modifiedAt'])
        .filter(file => file.byteCount > 0 && file.modifiedAt >= minModifiedAt)
        .map(file => file.path);
      try {
        await importFiles(workspace, target, paths);
      } finally {
        interruptedDrafts.forEach(({ id }) => finishCapture(workspace, id));
      }
    },
  };
}
