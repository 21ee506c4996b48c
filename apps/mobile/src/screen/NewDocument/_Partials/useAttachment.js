import {checkDocumentFile} from '@telehealth/rules/documentFile';
import {useEffect, useState} from 'react';
import {discardPicked, inspectPicked} from '../../../services/device/files';

const inspect = async (picked) => {
  try {
    const file = await inspectPicked(picked);
    return {picked, sizeBytes: file.sizeBytes, mime: checkDocumentFile(file)};
  } catch (error) {
    await discardPicked(picked);
    throw error;
  }
};

// The file that is being added. A refused pick leaves the last good one.
export const useAttachment = () => {
  const [attachment, setAttachment] = useState(null);
  const [problem, setProblem] = useState(null);
  const [picking, setPicking] = useState(false);

  // A saved file has already been moved away; any other is not left in the cache.
  useEffect(
    () => () => {
      if (attachment) {
        discardPicked(attachment.picked);
      }
    },
    [attachment],
  );

  const attachFrom = async (pick) => {
    setProblem(null);
    setPicking(true);
    try {
      const picked = await pick();
      if (picked) {
        setAttachment(await inspect(picked));
      }
    } catch (error) {
      setProblem(error);
    } finally {
      setPicking(false);
    }
  };

  return {attachment, problem, picking, attachFrom};
};
