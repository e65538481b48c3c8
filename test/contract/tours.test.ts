import { createMemoryTourRepository } from '@forcella/dev/fake-server/memoryTourRepository';
import { CONTRACT_TOURS, describeToursContract } from './toursContract';

describeToursContract('tours API of the fake server', () =>
  createMemoryTourRepository(CONTRACT_TOURS),
);
