declare module 'fontnik' {
  const fontnik: {
    /** Renders the code points from `start` to `end`, inclusive, as a protocol buffer of glyphs. */
    range: (
      options: { font: Buffer; start: number; end: number },
      callback: (error: Error | null, glyphs: Buffer) => void,
    ) => void;
  };
  export default fontnik;
}
