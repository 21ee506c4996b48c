const PLACES =
  'td, article, section, aside, [role=group], [role=tabpanel], main';

// A focused control that is removed or disabled leaves the keyboard on the bare
// page, even outside an open dialog. This moves it to what was around the control.
export const keepFocus = () => {
  let path = [];

  const rescue = () => {
    const [control, ...around] = path;
    const isGone = !control?.isConnected || control.matches(':disabled');
    const isAdrift = [document.body, control].includes(document.activeElement);
    const place =
      around.find((node) => node.isConnected && node.matches?.(PLACES)) ??
      document.querySelector('main');
    if (control && isGone && isAdrift && place) {
      place.tabIndex = -1;
      place.focus({preventScroll: true});
    }
  };

  addEventListener('focusin', (event) => (path = event.composedPath()));
  // A moment later, so that a view which places the focus itself comes first.
  new MutationObserver(() => setTimeout(rescue)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['disabled'],
  });
};
