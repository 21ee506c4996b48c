import {stopCallsOf} from './modules/calls/service.js';
import {closeUnusedChat} from './modules/chat/threads.js';
import {cancelAllOf} from './modules/psychology/booking.js';
import {
  finishWithSummary,
  followCall,
  keepChatWithSession,
} from './modules/psychology/room.js';
import {closeUnsignedContacts} from './modules/record/contacts.js';
import {createReactions} from './platform/reactions.js';

// How the care modules follow one another. These are not added by routes,
// because a command such as `staff remove` loads none.
export const careReactions = () => {
  const reactions = createReactions();
  reactions.on('call.moved', followCall);
  reactions.on('call.moved', closeUnusedChat);
  reactions.on('contact.signed', finishWithSummary);
  reactions.on('thread.leaving', keepChatWithSession);
  // Calls first: one that ends leaves a contact, and one put back frees its session.
  reactions.on('staff.removed', stopCallsOf);
  reactions.on('staff.removed', closeUnsignedContacts);
  reactions.on('staff.removed', (tx, {id}) =>
    cancelAllOf(tx, {psychologistId: id}, 'psychologist_absent'),
  );
  return reactions;
};
