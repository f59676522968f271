import { setPreference } from '@/lib/db/preferences';
import { go } from '@/lib/navigation/go';
import { destinationPreference, navViewPreference } from './preferences';

/** Opens the route planner with this destination. */
export function flyTo(locationId: string): void {
  void setPreference(destinationPreference, locationId);
  void setPreference(navViewPreference, 'planner');
  go('Nav');
}
