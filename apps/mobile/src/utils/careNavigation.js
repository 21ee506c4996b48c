import {ROUTES} from '../variables/routes';
import {navigationRef} from './navigation';

// Goes back to the screen if it is already open underneath.
const show = (name, params) =>
  navigationRef.navigate(name, params, {pop: true});

export const showCall = () => show(ROUTES.CALL);

export const showCareChat = () => show(ROUTES.CHAT);

export const showChatOf = ({kind, threadId}) =>
  kind === 'care' ? showCareChat() : show(ROUTES.SESSION_CHAT, {threadId});
