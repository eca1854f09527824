export interface FileViewer {
  /** Passes a plaintext file to another app that can display it. */
  openFile(file: { uri: string; name: string; mimeType: string }): Promise<void>;
}
