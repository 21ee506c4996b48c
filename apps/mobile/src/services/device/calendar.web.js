import {shareText} from './share';

export const addToCalendar = (event) =>
  shareText(event, {shownName: 'event.ics', type: 'text/calendar'});
