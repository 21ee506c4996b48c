import CallLayer from '../components/CallLayer';
import ChatAction from '../components/CareActions/ChatAction';
import VideoAction from '../components/CareActions/VideoAction';
import LiveLink from '../components/LiveLink';
import {chatPhotos} from '../services/chat';
import {ROUTES} from '../variables/routes';

export default {
  routes: [
    {name: ROUTES.CHAT, load: () => require('../screen/Chat').default},
    {
      name: ROUTES.SESSION_CHAT,
      load: () => require('../screen/Chat/SessionChat').default,
    },
    {
      name: ROUTES.CHAT_PHOTO,
      load: () => require('../screen/Chat/Photo').default,
    },
    {name: ROUTES.CALL, load: () => require('../screen/Call').default},
  ],
  layers: [LiveLink, CallLayer],
  careActions: [ChatAction, VideoAction],

  countUnsent: ({chat}) => chat.outbox.length + Object.keys(chat.drafts).length,
  wipe: chatPhotos.discardAll,
};
