import {Title} from '@mantine/core';
import {useLayoutEffect, useRef} from 'react';
import {offerFocus} from '../utils/offerFocus.js';

// The title of what was opened from a list. It takes the focus, so that it is
// read out and its controls come next, ahead of the rest of the list.
export const OpenTitle = (props) => {
  const title = useRef(null);
  useLayoutEffect(() => offerFocus(title.current), []);
  return <Title ref={title} order={2} tabIndex={-1} {...props} />;
};
