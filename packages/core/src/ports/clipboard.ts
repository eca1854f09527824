export interface Clipboard {
  copyText(text: string): Promise<void>;
  copyHtml(html: string): Promise<void>;
}
