import type { OwnedShip } from '@companion/shared/fleet';
import { figure, orUnknown, scu } from '@companion/shared/format';
import { Fact } from '@/components/data/Fact';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { crewRange } from '@/lib/fleet/words';

export function ShipFacts({ ship }: { ship: OwnedShip }) {
  const { fuelQuantumCapacity: tank, fuelPerGm: rate, corrections, hull } = ship;
  const range = tank !== null && rate ? tank / rate : null;
  const ownFuel = 'fuelQuantumCapacity' in corrections || 'fuelPerGm' in corrections;
  return (
    <Column gap="xs">
      <Fact label="Cargo" value={scu(ship.cargoScu)} />
      <Fact label="Largest box" value={orUnknown(ship.maxBoxScu, scu)} />
      <Fact label="Crew" value={crewRange(ship.crewMin, ship.crewMax)} />
      <Fact label="Hardpoints" value={orUnknown(ship.hardpoints, figure)} />
      <Fact label="Quantum tank" value={orUnknown(tank, scu)} />
      <Fact label="Range" value={orUnknown(range, (gm) => `about ${figure(gm)} Gm`)} />
      <Text variant="tiny" tone="muted">
        Hardpoints count stock guns.
        {ownFuel
          ? ' Fuel follows your corrections.'
          : hull.fuelVersion && ` Fuel is for the stock drive in game ${hull.fuelVersion}.`}{' '}
        From UEX and the Star Citizen Wiki.
      </Text>
    </Column>
  );
}
