import {chooseFile} from './filePicker';

const PHOTO_TYPES = ['image/jpeg', 'image/png'];

export const choosePhoto = () => chooseFile(PHOTO_TYPES);

export const takePhoto = () =>
  chooseFile(PHOTO_TYPES, {capture: 'environment'});
