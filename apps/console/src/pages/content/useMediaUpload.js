import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {queryClient} from '../../services/queryClient.js';
import {uploadMedia} from './news.js';

// Keeps the form's `mediaId` and `mediaType`. Saving awaits `finished()`, which
// gives the media of an upload that was still under way.
export const useMediaUpload = ({control}) => {
  const {field: id} = useController({control, name: 'mediaId'});
  const {field: type} = useController({control, name: 'mediaType'});
  const [share, setShare] = useState(0);
  const underWay = useRef(null);
  const set = ({mediaId, mediaType}) => {
    type.onChange(mediaType);
    id.onChange(mediaId);
  };
  const {mutateAsync, isPending, error} = useMutation({
    mutationFn: (file) => uploadMedia(file, setShare),
    onSuccess: (media, file) => {
      // Photos are resized by the server; a video is kept as it is.
      if (media.mediaType === 'video') {
        queryClient.setQueryData(['newsMedia', media.mediaId], file);
      }
      set(media);
    },
  });
  return {
    hasMedia: Boolean(id.value),
    isPending,
    error,
    share,
    finished: () => underWay.current,
    remove: () => set({mediaId: null, mediaType: 'none'}),
    start: async (file) => {
      setShare(0);
      underWay.current = mutateAsync(file);
      await Promise.allSettled([underWay.current]);
      underWay.current = null;
    },
  };
};
