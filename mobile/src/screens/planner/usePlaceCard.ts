import type { FoundPlace } from '@forcella/core/places/foundPlace';
import { useState } from 'react';

/** Opens the card for each new search result. `place` is `undefined` once the card is closed. */
export function usePlaceCard(
  result: FoundPlace | undefined,
  onOpened: (place: FoundPlace) => void,
) {
  const [card, setCard] = useState<{ result: FoundPlace; isOpen: boolean }>();
  if (result && result !== card?.result) {
    setCard({ result, isOpen: true });
    onOpened(result);
  }
  return {
    place: card?.isOpen ? card.result : undefined,
    closeCard: () => setCard(card && { ...card, isOpen: false }),
  };
}
