import { describe, expect, it } from 'vitest';
import { createAnnouncementCursor, rearmCursor } from './announcementCursor';

describe('rearmCursor', () => {
  const mark = { distanceAlongM: 1000, kind: 'landmark' };
  const cursor = { ...createAnnouncementCursor(960), ahead: mark, notices: mark };

  it('repeats a turn, but no notice, after a correction between switchbacks', () => {
    expect(rearmCursor(cursor, 890)).toEqual({ ...createAnnouncementCursor(890), notices: mark });
  });

  it('repeats a notice for a user who has gone far back', () => {
    expect(rearmCursor(cursor, 500)).toEqual(createAnnouncementCursor(500));
  });
});
