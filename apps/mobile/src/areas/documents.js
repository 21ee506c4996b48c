import DocumentsRow from '../components/Documents/DocumentsRow';
import DocumentSync from '../components/Documents/DocumentSync';
import {wipeAccountFiles} from '../services/device/files';
import {forgetPictures} from '../services/device/Picture';
import {ROUTES} from '../variables/routes';

export default {
  routes: [
    {
      name: ROUTES.DOCUMENTS,
      load: () => require('../screen/Documents').default,
    },
    {
      name: ROUTES.NEW_DOCUMENT,
      load: () => require('../screen/NewDocument').default,
    },
    {name: ROUTES.DOCUMENT, load: () => require('../screen/Document').default},
  ],
  layers: [DocumentSync],
  healthRows: [DocumentsRow],
  countUnsent: (state) => state.documents.pending.length,
  wipe: [wipeAccountFiles, forgetPictures],
};
