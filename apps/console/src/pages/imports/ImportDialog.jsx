import {Dialog} from '../../components/Dialog.jsx';

// Takes `kind` ('members', 'medicines' or 'pharmacies'), `onClose` and `onImported`.
export const ImportDialog = ({onClose}) => <Dialog onClose={onClose} />;
