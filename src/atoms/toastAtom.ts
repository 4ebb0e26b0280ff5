import {atom} from 'jotai';

export interface ToastMessage {
  text: string;
  kind: 'success' | 'error';
}

export const toastAtom = atom<ToastMessage | null>(null);
