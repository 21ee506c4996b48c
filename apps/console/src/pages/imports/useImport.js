import {useMutation, useQuery} from '@tanstack/react-query';
import {MAX_IMPORT_BYTES} from '@telehealth/rules/schemas/imports';
import {useEffect, useRef, useState} from 'react';
import {api} from '../../services/api.js';
import {queryClient, refetch} from '../../services/queryClient.js';
import {sizeProblem} from '../../utils/sizeProblem.js';

const IMPORTS = '/api/admin/imports';
const POLL_MS = 400;

const isRunning = (job) => ['previewing', 'applying'].includes(job?.state);

// One file's way from upload through previews to apply.
export const useImport = (kind, onImported) => {
  const [id, setId] = useState(null);
  const [uploaded, setUploaded] = useState(0);
  const aborter = useRef(null);
  const url = `${IMPORTS}/${id}`;

  const query = useQuery({
    queryKey: ['import', id],
    queryFn: async ({signal}) => {
      const job = await api.get(url, undefined, {signal});
      if (job.state === 'applied') {
        onImported?.();
      }
      return job;
    },
    enabled: ({state}) => id !== null && state.data?.state !== 'applied',
    refetchInterval: ({state}) => isRunning(state.data) && POLL_MS,
    refetchIntervalInBackground: true,
  });

  const step = useMutation({
    mutationFn: (request) => request(),
    onSuccess: async (job) => {
      await queryClient.cancelQueries({queryKey: ['import', job.id]});
      queryClient.setQueryData(['import', job.id], job);
      setId(job.id);
    },
    // The server may have taken the step although its answer was lost.
    onError: () => refetch('import'),
  });

  useEffect(() => () => aborter.current?.abort(), []);

  const send = async (file) => {
    const tooLarge = sizeProblem(file, MAX_IMPORT_BYTES);
    if (tooLarge) {
      throw tooLarge;
    }
    setUploaded(0);
    aborter.current = new AbortController();
    return api.upload(`${IMPORTS}?kind=${kind}`, {}, file, {
      timeout: 0,
      signal: aborter.current.signal,
      onUploadProgress: ({progress = 0}) => setUploaded(progress),
    });
  };

  const job = query.data;
  return {
    job,
    isBusy: step.isPending || isRunning(job),
    progress: job ? job.progress : {step: 'uploading', share: uploaded},
    problem: step.error ?? query.error ?? job?.problem,
    upload: (file) => step.mutate(() => send(file)),
    preview: (changes) =>
      step.mutate(() =>
        api.post(`${url}/preview`, {...job.options, ...changes}),
      ),
    apply: (skipBadRows) =>
      step.mutate(() =>
        api.post(`${url}/apply`, {revision: job.revision, skipBadRows}),
      ),
    // A file that cannot be dropped now expires on the server.
    discard: () => {
      if (id) {
        Promise.allSettled([api.delete(url)]);
      }
      step.reset();
      setId(null);
    },
  };
};
