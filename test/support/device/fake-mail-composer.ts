import type { MailComposer, MailDraft } from '@saidso/core/ports/mail-composer';

export class FakeMailComposer implements MailComposer {
  readonly drafts: MailDraft[] = [];
  hasAccount = true;

  async isAvailable() {
    return this.hasAccount;
  }

  async composeMail(draft: MailDraft) {
    this.drafts.push(draft);
  }
}
