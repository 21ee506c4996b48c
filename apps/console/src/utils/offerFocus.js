// What appears by itself must not catch keys meant for a field or a dialog.
export const offerFocus = (element) => {
  if (!document.activeElement.matches(':read-write, [role=dialog] *')) {
    element.focus();
  }
};
