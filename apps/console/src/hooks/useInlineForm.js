import {useEffect, useRef, useState} from 'react';
import {readDraft} from '../services/tabStorage.js';

// Whether a form within a page is open, as it is at first if it has a draft.
// `opener` is the props of its button, which gets the focus back on closing.
export const useInlineForm = (draftKey) => {
  const [state, setState] = useState(() => readDraft(draftKey) && 'resumed');
  const button = useRef(null);
  const isOpen = ['resumed', 'opened'].includes(state);

  useEffect(() => {
    if (state === 'closed' && document.activeElement === document.body) {
      button.current?.focus();
    }
  }, [state]);

  const close = () => setState('closed');
  return {
    isOpen,
    // A draft that comes back leaves the focus where it is.
    autoFocus: state === 'opened',
    close,
    opener: {
      ref: button,
      'aria-expanded': isOpen,
      onClick: isOpen ? close : () => setState('opened'),
    },
  };
};
