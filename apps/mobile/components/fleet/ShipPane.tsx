import type { OwnedShip } from '@companion/shared/fleet';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Scroller } from '@/components/layout/Scroller';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useShipForm } from '@/lib/fleet/useShipForm';
import { space } from '@/lib/theme/tokens';
import { ShipButtons, ShipEditor } from './ShipEditor';

interface ShipPaneProps {
  ship: OwnedShip;
  /** Told the ship's id while its form has unsaved input, and null otherwise. */
  onEditing: (shipId: string | null) => void;
}

/** The ship beside the list on a tablet. */
export function ShipPane({ ship, onEditing }: ShipPaneProps) {
  const form = useShipForm(ship);
  useEffect(() => {
    onEditing(form.unsaved ? ship.id : null);
    return () => onEditing(null);
  }, [form.unsaved, ship.id, onEditing]);
  return (
    <Column grow gap="none">
      <Scroller>
        <Text role="heading" aria-level={2} variant="figure">
          {ship.name}
        </Text>
        <ShipEditor ship={ship} form={form} />
      </Scroller>
      <Row gap="md" style={styles.buttons}>
        <ShipButtons form={form} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
