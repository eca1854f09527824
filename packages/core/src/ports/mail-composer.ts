export interface MailDraft {
  recipient: string;
  subject: string;
  html: string;
  /** The same body, for a composer that cannot show `html`. */
  text: string;
}

export interface MailComposer {
  /** False if iOS has no mail account, or Android has no mail app. */
  isAvailable(): Promise<boolean>;
  composeMail(draft: MailDraft): Promise<void>;
}
