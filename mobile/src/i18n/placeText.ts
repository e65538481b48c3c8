import type { FoundPlace } from '@forcella/core/places/foundPlace';
import type { Localization } from './localization';

function formatKind({ t }: Localization, place: FoundPlace): string {
  return place.kind === 'poi'
    ? `${t('places.ownPoi')} · ${t(`routes.poi.category.${place.category}`)}`
    : t(`places.kind.${place.kind}`);
}

export function formatPlaceName(localization: Localization, place: FoundPlace): string {
  return place.name || formatKind(localization, place);
}

/** Returns the kind, elevation and settlement, such as "Summit · 2,104 m · near Malbun". */
export function formatPlaceSummary(localization: Localization, place: FoundPlace): string {
  const { t, formatter } = localization;
  const { name, ele, settlement } = place;
  const parts = [
    name && formatKind(localization, place),
    ele !== undefined && formatter.formatElevation(ele),
    settlement && t('places.nearSettlement', { name: settlement }),
  ];
  return parts.filter(Boolean).join(' · ');
}
