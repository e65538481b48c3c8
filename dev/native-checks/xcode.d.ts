declare module 'xcode' {
  /** Objects by id. A key that ends in `_comment` holds the comment of that id. */
  type Section<Item> = Record<string, Item | string>;

  interface Project {
    parseSync: () => Project;
    pbxFileReferenceSection: () => Section<{ path: string }>;
    pbxSourcesBuildPhaseObj: () => { files: { comment: string }[] };
    pbxResourcesBuildPhaseObj: () => { files: { comment: string }[] };
    getBuildProperty: (name: string) => unknown;
  }

  const xcode: { project: (filePath: string) => Project };
  export default xcode;
}
