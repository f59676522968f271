export { INSIDE_ORBIT_GM } from './orbit-distances';
export { BOTH_KIOSKS_MINUTES, cargoMinutes, MINUTES_PER_SCU } from './time';
export { createTravelModel } from './travel-model';
export type { NearbyLocation, TravelModel, TravelStep, Trip } from './types';
