const JANUARY = 0;
const JULY = 6;

interface TimeZoneInfo {
  /** Such as `UTC+2`. */
  offset: string;
  isDaylightSaving: boolean;
}

function formatUtcOffset(offsetMin: number): string {
  if (offsetMin === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  const minutesText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${offsetMin > 0 ? '+' : '−'}${hours}${minutesText}`;
}

/** Describes the device's time zone as it is at `timestampMs`. */
export function getTimeZoneInfo(timestampMs: number): TimeZoneInfo {
  const date = new Date(timestampMs);
  const getOffsetMin = (month: number) =>
    -new Date(date.getFullYear(), month, 1).getTimezoneOffset();
  const offsetMin = -date.getTimezoneOffset();
  return {
    offset: formatUtcOffset(offsetMin),
    isDaylightSaving: offsetMin > Math.min(getOffsetMin(JANUARY), getOffsetMin(JULY)),
  };
}
