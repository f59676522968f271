import { useNavigation } from '@react-navigation/native';
import { Notice } from '@/components/ui/Notice';
import { servedBy } from '@/lib/bridge/served';
import { usePaired } from '@/lib/bridge/status';

/** A browser that has erased the records has erased the pairing too, and looks newly installed. */
export function UnpairedPageNotice() {
  const navigation = useNavigation();
  const paired = usePaired();
  if (!servedBy || paired) return null;
  return (
    <Notice
      icon="archive-outline"
      title="Not backed up"
      message="Pair with your PC to keep your records safe there, or to get them back."
      action={{ label: 'Pair now', onPress: () => navigation.navigate('BridgePairing') }}
    />
  );
}
