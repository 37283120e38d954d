import { DEFAULT_CANCEL_LABEL, type DialogService } from '@/services/dialogs';

/** Uses a `dialog` element, because `window.confirm` has fixed labels and is not in screenshots. */
export const dialogs: DialogService = {
  requestConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel = DEFAULT_CANCEL_LABEL,
    isDestructive,
  }) {
    const dialog = appendElement(document.body, 'dialog', { role: 'alertdialog' });
    appendElement(dialog, 'h2', { textContent: title });
    appendElement(dialog, 'p', { textContent: message });
    const form = appendElement(dialog, 'form', { method: 'dialog' });
    appendElement(form, 'button', {
      textContent: confirmLabel,
      value: 'confirmed',
      className: isDestructive ? 'destructive' : '',
    });
    appendElement(form, 'button', { textContent: cancelLabel, autofocus: true });
    dialog.showModal();

    return new Promise((resolve) => {
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirmed');
      };
    });
  },
};

function appendElement<Tag extends keyof HTMLElementTagNameMap>(
  parent: HTMLElement,
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return parent.appendChild(Object.assign(document.createElement(tag), properties));
}
