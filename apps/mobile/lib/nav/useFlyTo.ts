import { setPreference } from '@/lib/db/preferences';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { destinationPreference, navViewPreference } from './preferences';

/** Opens the route planner with a destination. */
export function useFlyTo(): (locationId: string) => void {
  const openTab = useOpenTab();
  return (locationId) => {
    void setPreference(destinationPreference, locationId);
    void setPreference(navViewPreference, 'planner');
    openTab('Nav');
  };
}
