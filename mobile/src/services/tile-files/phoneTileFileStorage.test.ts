import RNFS from 'react-native-fs';
import { resetPhone } from '../../../jest/nativeModules';
import { createPhoneTileFileStorage } from './phoneTileFileStorage';

const tileFiles = createPhoneTileFileStorage();

beforeEach(resetPhone);

it('treats a missing file and directory as empty', async () => {
  await tileFiles.deleteFile('heights/1');
  expect(await tileFiles.readFile('heights/1')).toBeNull();
  expect(await tileFiles.listFiles('heights')).toEqual([]);
});

it('keeps the last of two concurrent writes', async () => {
  await Promise.all([
    tileFiles.writeFile('heights/1', Uint8Array.of(1)),
    tileFiles.writeFile('heights/1', Uint8Array.of(2, 3)),
  ]);
  expect([...(await tileFiles.readFile('heights/1'))]).toEqual([2, 3]);
});

it('keeps the previous tile when its replacement is interrupted', async () => {
  await tileFiles.writeFile('heights/1', Uint8Array.of(1));
  jest.spyOn(RNFS, 'moveFile').mockRejectedValueOnce(new Error('EIO'));
  await expect(tileFiles.writeFile('heights/1', Uint8Array.of(2))).rejects.toThrow('EIO');
  expect([...(await tileFiles.readFile('heights/1'))]).toEqual([1]);
});

it('stores a tile with no data', async () => {
  await tileFiles.writeFile('junctions/1', new Uint8Array());
  expect(await tileFiles.listFiles('junctions')).toEqual([{ name: '1', sizeBytes: 0 }]);
});
