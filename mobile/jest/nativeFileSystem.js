const path = require('node:path');

/** react-native-fs's native module over `phone.files`, a map from path or content URI to Buffer. */
function createFileSystemModule(phone) {
  const hasPath = (target) => phone.files.has(target) || phone.directories.has(target);

  function getFile(filePath) {
    if (!phone.files.has(filePath)) throw new Error(`ENOENT: ${filePath}`);
    return phone.files.get(filePath);
  }

  function setFile(filePath, bytes) {
    if (phone.isDiskFull) throw new Error(`ENOSPC: ${filePath}`);
    if (!phone.directories.has(path.posix.dirname(filePath)))
      throw new Error(`ENOENT: ${filePath}`);
    phone.files.set(filePath, bytes);
  }

  /** Android opens a stream through a URI. */
  const getStreamPath = (filePath) =>
    phone.isAndroid && filePath.startsWith('/')
      ? decodeURIComponent(filePath.split(/[#?]/)[0])
      : filePath;

  return {
    RNFSDocumentDirectoryPath: '/documents',
    RNFSCachesDirectoryPath: '/cache',
    RNFSFileTypeRegular: 0,
    exists: async (target) => hasPath(target),
    stat: async (filePath) => ({ size: getFile(filePath).length }),
    getFSInfo: async () => ({ freeSpace: phone.freeSpaceBytes, totalSpace: 64e9 }),
    readFile: async (filePath) => getFile(getStreamPath(filePath)).toString('base64'),
    read: async (filePath, length, position) =>
      getFile(getStreamPath(filePath)).toString('base64', position, position + length),
    copyFile: async (source, destination) => setFile(destination, getFile(source)),
    writeFile: async (filePath, base64) =>
      setFile(getStreamPath(filePath), Buffer.from(base64, 'base64')),
    async appendFile(filePath, base64) {
      const content = phone.files.get(getStreamPath(filePath)) ?? Buffer.alloc(0);
      setFile(getStreamPath(filePath), Buffer.concat([content, Buffer.from(base64, 'base64')]));
    },
    async mkdir(directory) {
      for (let parent = directory; parent !== '/'; parent = path.posix.dirname(parent))
        phone.directories.add(parent);
    },
    async moveFile(source, destination) {
      setFile(destination, getFile(source));
      phone.files.delete(source);
    },
    async unlink(target) {
      if (!hasPath(target)) throw new Error(`ENOENT: ${target}`);
      for (const collection of [phone.files, phone.directories]) {
        for (const key of collection.keys())
          if (`${key}/`.startsWith(`${target}/`)) collection.delete(key);
      }
    },
    async readDir(directory) {
      if (!hasPath(directory)) throw new Error(`ENOENT: ${directory}`);
      return [...phone.files]
        .filter(([filePath]) => path.posix.dirname(filePath) === directory)
        .map(([filePath, bytes]) => ({
          name: path.posix.basename(filePath),
          size: bytes.length,
          type: 0,
        }));
    },
  };
}

module.exports = { createFileSystemModule };
