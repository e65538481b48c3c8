/** A system setting that stops the fixes with the screen off, in spite of the foreground service. */
export type PowerRestriction = 'batterySaver' | 'backgroundRestricted';
