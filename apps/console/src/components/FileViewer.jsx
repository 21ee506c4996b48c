import {Button} from '@mantine/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useObjectUrl} from '../hooks/useObjectUrl.js';
import {Dialog} from './Dialog.jsx';
import './fileViewer.css';

// A photo or a PDF, shown from memory so that no copy stays on the computer.
export const FileViewer = ({blob, title, onClose}) => {
  const {t} = useTranslation();
  const url = useObjectUrl(blob);
  const [zoomed, setZoomed] = useState(false);
  return (
    <Dialog title={title} size="auto" closeOnClickOutside onClose={onClose}>
      {blob.type === 'application/pdf' ? (
        url && <iframe src={url} title={title} className="pdf" />
      ) : (
        <>
          <Button variant="light" mb="sm" onClick={() => setZoomed(!zoomed)}>
            {t(zoomed ? 'common.fit' : 'common.fullSize')}
          </Button>
          <img
            src={url}
            alt={title}
            className={zoomed ? 'photo' : 'photo photo-fitted'}
          />
        </>
      )}
    </Dialog>
  );
};
