import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useLocationAccess } from './useLocation';

/** The button that gives the app access to the position; null when it has access. */
export function useLocationAccessAction(): { label: string; onPress: () => void } | null {
  const { linking } = useServices();
  const { location } = useStores();
  switch (useLocationAccess()) {
    case 'undetermined':
      return { label: 'Allow', onPress: location.requestAccess };
    case 'denied':
      return { label: 'Open settings', onPress: linking.openAppSettings };
    case 'disabled':
      return { label: 'Open settings', onPress: linking.openLocationSettings };
    default:
      return null;
  }
}
