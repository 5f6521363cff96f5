import Toast from 'react-native-toast-message';
import { announce } from './announce';

const READING_MS = 4000;
const ACTING_MS = 8000;
/** Actions further apart than this are not one run. */
const RUN_GAP_MS = 30_000;

export interface ToastContent {
  text: string;
  actions?: { label: string; onPress: () => void }[];
}

/** The toasts that offered undo in one run of actions, oldest first. */
let undoOffers: { content: ToastContent; at: number }[] = [];

/** Takes the toast off the screen. Its undo is offered again once the later ones are used. */
export const putToastAside = () => Toast.hide();

export function hideToast() {
  undoOffers = [];
  putToastAside();
}

export function showToast(content: ToastContent) {
  announce(content.text);
  Toast.show({
    type: 'plain',
    props: content,
    visibilityTime: content.actions ? ACTING_MS : READING_MS,
  });
}

export function showUndoToast(content: ToastContent) {
  const at = Date.now();
  const continues = at - (undoOffers.at(-1)?.at ?? 0) < RUN_GAP_MS;
  undoOffers = [...(continues ? undoOffers : []), { content, at }];
  showToast(content);
}

/** After an undo, offers the one before it, so that several deletes in a row can all be undone. */
export function showEarlierUndo() {
  undoOffers.pop();
  const earlier = undoOffers.at(-1);
  if (earlier) showToast(earlier.content);
}
