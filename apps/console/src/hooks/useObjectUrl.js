import {useEffect, useState} from 'react';

export const useObjectUrl = (blob) => {
  const [url, setUrl] = useState(null);
  useEffect(() => {
    const made = blob ? URL.createObjectURL(blob) : null;
    setUrl(made);
    return () => URL.revokeObjectURL(made);
  }, [blob]);
  return url;
};
