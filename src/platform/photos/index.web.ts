import { chooseFile, download, toFile } from '../files/browserFiles.web';
import { hold } from './heldFiles.web';
import type { Photos } from './port';

export const photos: Photos = {
  async pick() {
    const file = await chooseFile('image/*');
    return file && hold(file);
  },
  async savePng(bytes) {
    download(toFile({ name: 'qr-code.png', mimeType: 'image/png', bytes }));
    return 'saved';
  },
};
