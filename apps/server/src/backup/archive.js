import {createReadStream, createWriteStream} from 'node:fs';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {Decrypter, Encrypter} from 'age-encryption';
import {create, extract} from 'tar';
import {OperatorError} from '../settings.js';

// A tar file encrypted by age, so that standard tools can open it too.
export const packFolder = async (folder, file, passphrase) => {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  const tar = create({cwd: folder, portable: true, strict: true}, ['.']);
  await pipeline(
    await encrypter.encrypt(tar),
    createWriteStream(file, {mode: 0o600, flush: true}),
  );
};

export const unpackFolder = async (file, folder, passphrase) => {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  try {
    const tar = await decrypter.decrypt(Readable.toWeb(createReadStream(file)));
    await extract({input: tar, cwd: folder, strict: true});
  } catch (error) {
    throw error.syscall
      ? error
      : new OperatorError(
          `${file} could not be opened: BACKUP_PASSPHRASE is wrong, or it is damaged or not a backup.`,
        );
  }
};
