export const RESULT_TONES = {
  done: 'success',
  snoozed: 'warning',
  missed: 'danger',
  undone: 'neutral',
  measured: 'info',
};

export const STATUS_LOOKS = {
  upcoming: {tone: 'neutral', icon: 'clock-outline'},
  due: {tone: 'info', icon: 'bell-ring'},
  snoozed: {tone: 'warning', icon: 'alarm-snooze'},
  done: {tone: 'success', icon: 'check-circle'},
  missed: {tone: 'danger', icon: 'close-circle'},
};
