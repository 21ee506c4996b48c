import {fileForUpload} from './files';

const DOWNLOAD_START_MS = 60_000;

export const openShareSheet = async (name, {shownName, type}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fileForUpload(name, type));
  link.download = shownName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
};
