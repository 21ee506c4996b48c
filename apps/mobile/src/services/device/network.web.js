const EVENTS = ['online', 'offline'];

export const watchConnection = (onChange) => {
  const report = () => onChange(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, report));
  report();
  return () =>
    EVENTS.forEach((event) => window.removeEventListener(event, report));
};
