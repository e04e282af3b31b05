import {
  getDerivedNamePrefix,
  getDerivedRootDirectory,
  getOriginalsDirectory,
  getReducedDirectory,
} from 'src/services/photos/photoPaths';
import { getSentReportsRootDirectory } from 'src/services/report/reportPaths';
import type { ServiceContext } from 'src/services/serviceContext';
import { LOCAL_WORKSPACE_ID, type Workspace } from 'src/store/workspace';
import type { FileInfo } from 'src/types/device';
import { getProtectedIds, listQuarantinedSettings } from './protectedIds';

/** Photo files, derived directories and report directories without an owner. */
async function listOrphanedFiles(
  { adapters: { files }, stores }: ServiceContext,
  workspace: Workspace,
): Promise<FileInfo[]> {
  const listings = await Promise.all(
    [
      getOriginalsDirectory(workspace),
      getReducedDirectory(workspace),
      getDerivedRootDirectory(workspace),
      getSentReportsRootDirectory(workspace),
    ].map(directory => files.listDirectory(directory)),
  );
  // A move from the local workspace copies each file before its record.
  const owners = [
    workspace,
    stores.workspaces.openWorkspace(LOCAL_WORKSPACE_ID),
  ];
  const protectedIds = new Set(
    owners.flatMap(owner => [...getProtectedIds(owner)]),
  );
  const isReferenced = (id: string): boolean =>
    protectedIds.has(id) ||
    owners.some(
      ({ records, reports }) =>
        records.tables.photos.getEntry(id) || id in reports.getState(),
    );
  return listings.flat().filter(file => !isReferenced(file.name.split('.')[0]));
}

/** Images that were derived from marks that their photo no longer has. */
async function listStaleDerivedFiles(
  { adapters: { files } }: ServiceContext,
  workspace: Workspace,
): Promise<FileInfo[]> {
  const protectedIds = getProtectedIds(workspace);
  const rootDirectory = getDerivedRootDirectory(workspace);
  const staleFiles: FileInfo[] = [];
  for (const { name, path } of await files.listDirectory(rootDirectory)) {
    const photo = workspace.records.tables.photos.getEntry(name)?.record;
    if (photo && !protectedIds.has(photo.id)) {
      const prefix = getDerivedNamePrefix(photo);
      const images = await files.listDirectory(path);
      staleFiles.push(...images.filter(file => !file.name.startsWith(prefix)));
    }
  }
  return staleFiles;
}

async function listReplacedLogos(context: ServiceContext): Promise<FileInfo[]> {
  const { files } = context.adapters;
  const logos = await files.listDirectory(
    `${files.documentDirectory}/settings`,
  );
  const texts = [
    context.stores.settings.getState().logoUri,
    ...listQuarantinedSettings(context).map(value => value.text),
  ];
  return logos.filter(logo => !texts.some(text => text?.includes(logo.name)));
}

/** Lists the paths to which no record, draft or quarantined value refers. */
export async function listUnreferencedPaths(
  context: ServiceContext,
  workspace: Workspace,
): Promise<string[]> {
  // Orphaned files include originals, so they are listed last to be least stale.
  const unreferencedFiles = [
    ...(await listStaleDerivedFiles(context, workspace)),
    ...(await listReplacedLogos(context)),
    ...(await listOrphanedFiles(context, workspace)),
  ];
  return unreferencedFiles.map(file => file.path);
}
