import { createMemoryPlaceRepository } from '@forcella/dev/fake-server/memoryPlaceRepository';
import { CONTRACT_PLACES, describePlacesContract } from './placesContract';

describePlacesContract('places API of the fake server', () =>
  createMemoryPlaceRepository(CONTRACT_PLACES),
);
