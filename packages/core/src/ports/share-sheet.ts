export interface ShareSheet {
  shareFile(file: { uri: string; name: string; mimeType: string }): Promise<void>;
  shareText(content: { title: string; text: string }): Promise<void>;
}
