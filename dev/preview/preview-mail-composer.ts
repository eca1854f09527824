import type { MailComposer } from '@saidso/core/ports/mail-composer';

export const previewMailComposer: MailComposer = {
  isAvailable: async () => true,
  async composeMail({ recipient, subject, text }) {
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(text)}`;
    window.open(`mailto:${recipient}?${query}`, '_self');
  },
};
