/** The parts of the File System Access API that TypeScript's DOM types lack. */

type FileSystemAccessMode = { mode: "readwrite" };

interface FileSystemHandle {
  move?(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  queryPermission(options: FileSystemAccessMode): Promise<PermissionState>;
  requestPermission(options: FileSystemAccessMode): Promise<PermissionState>;
}

interface Window {
  showDirectoryPicker?(
    options: FileSystemAccessMode,
  ): Promise<FileSystemDirectoryHandle>;
}
