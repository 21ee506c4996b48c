import {useState} from 'react';

// The photo chosen for each chat's next reply, by thread. A file can't be
// stored as a draft, so it lasts as long as the desk does.
export const useAttachments = () => {
  const [photos, setPhotos] = useState({});
  return {
    photos,
    attach: (threadId, photo) =>
      setPhotos((all) => ({...all, [threadId]: photo})),
  };
};
