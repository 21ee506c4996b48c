import {createSignal} from './signal';

export const currentDialog = createSignal(null);
export const currentToast = createSignal(null);

export const dismissDialog = () => currentDialog.get()?.answer();

// Resolves to the `value` of the chosen {label, value, variant, icon}, or to
// undefined if the dialog is dismissed. `content` is any further element.
export const ask = ({title, message, content, choices = [], cancelLabel}) =>
  new Promise((resolve) => {
    dismissDialog();
    currentDialog.set({
      title,
      message,
      content,
      choices,
      cancelLabel,
      answer: (value) => {
        currentDialog.set(null);
        resolve(value);
      },
    });
  });

export const confirm = async ({confirmLabel, danger, ...dialog}) =>
  (await ask({
    ...dialog,
    choices: [
      {label: confirmLabel, value: true, variant: danger ? 'danger' : 'filled'},
    ],
  })) === true;

// `action` is an optional {label, onPress}, such as Undo.
export const toast = (message, action) => currentToast.set({message, action});
