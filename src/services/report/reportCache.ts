import { v4 as createUuid } from 'uuid';
import type { FileSystem } from 'src/types/device';

/** The temporary files of this launch: previews, and copies for sharing. */
export interface ReportCache {
  getPreviewDirectory(reportId: string): string;
  /**
   * Creates an empty directory. It lasts until the next launch, because the
   * receiving app can read a shared file long after the share sheet closes.
   */
  createShareDirectory(): Promise<string>;
  removeEarlierLaunches(): Promise<void>;
}

export function createReportCache(files: FileSystem): ReportCache {
  const rootDirectory = `${files.cacheDirectory}/reports`;
  const launchId = createUuid();
  const launchDirectory = `${rootDirectory}/${launchId}`;
  return {
    getPreviewDirectory: reportId => `${launchDirectory}/${reportId}`,
    async createShareDirectory() {
      const directory = `${launchDirectory}/${createUuid()}`;
      await files.createDirectory(directory);
      return directory;
    },
    async removeEarlierLaunches() {
      for (const { name, path } of await files.listDirectory(rootDirectory)) {
        if (name !== launchId) {
          await files.removePath(path);
        }
      }
    },
  };
}
