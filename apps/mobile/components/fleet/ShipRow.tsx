import type { OwnedShip } from '@companion/shared/fleet';
import { scu } from '@companion/shared/format';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ItemRow } from '@/components/data/ItemRow';
import { useSinglePress } from '@/components/ui/Action';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { removeShip } from '@/lib/fleet/actions';
import { crewAndHardpoints, hullPills, shipSubtitle } from '@/lib/fleet/words';
import { corner } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

const SWIPE_WIDTH = 112;

interface ShipRowProps {
  ship: OwnedShip;
  active: boolean;
  onPress: () => unknown;
}

/** Swiping left deletes. Give it a `key`, so that a recycled row never starts half open. */
export function ShipRow({ ship, active, onPress }: ShipRowProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, letting go of a swipe also counts as a click.
  const swiping = useRef(false);
  const remove = useSinglePress(async () => {
    if (!(await removeShip(ship))) swipeable.current?.close();
  });
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_WIDTH * 0.8}
      containerStyle={styles.track}
      onSwipeableOpenStartDrag={() => void (swiping.current = true)}
      onSwipeableClose={() => void (swiping.current = false)}
      onSwipeableWillOpen={remove}
      renderRightActions={() => (
        <View style={styles.behind} aria-hidden>
          <Icon name="trash-outline" tone="bad" size={24} />
          <Txt kind="label" tone="bad">
            Delete
          </Txt>
        </View>
      )}
    >
      <ItemRow
        title={ship.name}
        subtitle={shipSubtitle(ship)}
        detail={crewAndHardpoints(ship)}
        figure={scu(ship.cargoScu)}
        pills={hullPills(ship.hull, active)}
        selected={active}
        onPress={() => swiping.current || onPress()}
      />
    </Swipeable>
  );
}

const useStyles = themedStyles(({ tones, shadow }) => ({
  track: { borderRadius: corner.lg, backgroundColor: tones.bad.wash, boxShadow: shadow },
  behind: { width: SWIPE_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
