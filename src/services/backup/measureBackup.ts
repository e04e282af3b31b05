import { sumBy } from 'es-toolkit';
import {
  getOriginalsDirectory,
  getPhotoFileName,
  getReducedDirectory,
} from 'src/services/photos/photoPaths';
import {
  getPhoto,
  listGroups,
  listIssues,
  listProjects,
} from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import type {
  BackupInfo,
  PhotoCounts,
  PhotoSource,
  RankedPhoto,
  RecordCounts,
} from 'src/types/backup';
import type { FileInfo, FileSystem } from 'src/types/device';
import { listBackup, sumByteCounts } from './backupFiles';

/** The visible content of a workspace at one moment. */
export interface WorkspaceSummary {
  counts: RecordCounts;
  photos: RankedPhoto[];
}

export function summarizeWorkspace(workspace: Workspace): WorkspaceSummary {
  const groups = listGroups(workspace);
  const projects = groups.flatMap(group => listProjects(workspace, group.id));
  const photos = workspace.records.tables.photos
    .listEntries()
    .filter(({ record }) => getPhoto(workspace, record.id))
    .map(({ record: { id, createdAt, remoteKey } }) => ({
      id,
      createdAt,
      isUploaded: remoteKey !== null,
    }));
  const counts = {
    groupCount: groups.length,
    projectCount: projects.length,
    issueCount: sumBy(projects, ({ id }) => listIssues(workspace, id).length),
    photoCount: photos.length,
  };
  return { counts, photos };
}

function countPhotoSources(
  photos: RankedPhoto[],
  originals: FileInfo[],
  reducedCopies: FileInfo[],
): PhotoCounts {
  const originalNames = new Set(originals.map(file => file.name));
  const reducedNames = new Set(reducedCopies.map(file => file.name));

  function getSource({ id, isUploaded }: RankedPhoto): PhotoSource {
    if (originalNames.has(getPhotoFileName(id))) {
      return 'original';
    }
    if (isUploaded) {
      return 'uploaded';
    }
    return reducedNames.has(getPhotoFileName(id)) ? 'reduced' : 'missing';
  }

  const counts = { original: 0, uploaded: 0, reduced: 0, missing: 0 };
  for (const photo of photos) {
    counts[getSource(photo)] += 1;
  }
  return counts;
}

/** Finds which of `photos` the files that are now on disk would bring back. */
export async function measureBackup(
  files: FileSystem,
  workspace: Workspace,
  photos: RankedPhoto[],
): Promise<
  Pick<BackupInfo, 'copiedPhotos' | 'coverage' | 'coverageWithOriginals'>
> {
  const originals = await files.listDirectory(getOriginalsDirectory(workspace));
  const reduced = await files.listDirectory(getReducedDirectory(workspace));
  const { rootFiles, copies } = await listBackup(files, workspace.id);
  const copyNames = new Set(copies.map(file => file.name));
  const byteCount = sumByteCounts([...rootFiles, ...copies]);
  return {
    copiedPhotos: photos.filter(({ id }) =>
      copyNames.has(getPhotoFileName(id)),
    ),
    coverage: { byteCount, photoCounts: countPhotoSources(photos, [], copies) },
    coverageWithOriginals: {
      byteCount: byteCount + sumByteCounts([...originals, ...reduced]),
      photoCounts: countPhotoSources(photos, originals, [
        ...copies,
        ...reduced,
      ]),
    },
  };
}
