import type {Toast} from '@earshot/app/src/device/types';

const SHOWN_MS = 3500;

export const toast: Toast = {
  show(text) {
    const element = Object.assign(document.createElement('div'), {
      className: 'toast',
      role: 'status',
      textContent: text,
    });
    document.body.append(element);
    setTimeout(() => element.remove(), SHOWN_MS);
  },
};
