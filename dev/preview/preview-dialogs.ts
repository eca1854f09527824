import type { Dialogs } from '@saidso/core/ports/dialogs';

function createElement(tagName: string, properties: Record<string, unknown>): HTMLElement {
  return Object.assign(document.createElement(tagName), properties);
}

export const previewDialogs: Dialogs = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const form = createElement('form', { method: 'dialog' });
      form.append(
        createElement('button', { textContent: cancelLabel }),
        createElement('button', {
          textContent: confirmLabel,
          value: 'confirm',
          className: isDestructive ? 'destructive' : '',
        }),
      );
      const dialog = document.createElement('dialog');
      Object.assign(dialog, { role: 'alertdialog', ariaLabel: title });
      dialog.append(
        createElement('h2', { textContent: title }),
        createElement('p', { textContent: message }),
        form,
      );
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirm');
      });
      document.body.append(dialog);
      dialog.showModal();
    }),
};
