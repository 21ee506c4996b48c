import {Button} from '@mantine/core';
import {useState} from 'react';
import {ConfirmDialog} from './ConfirmDialog.jsx';

// A button that asks first. `question` is the props of its ConfirmDialog.
export const ConfirmButton = ({question, ...props}) => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button onClick={() => setAsking(true)} {...props} />
      {asking && (
        <ConfirmDialog {...question} onClose={() => setAsking(false)} />
      )}
    </>
  );
};
