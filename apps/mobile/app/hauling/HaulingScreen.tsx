import { useNavigation } from '@react-navigation/native';
import { ShipField } from '@/components/fleet/ShipField';
import { AddContract } from '@/components/hauling/AddContract';
import { ContractChoices } from '@/components/hauling/ContractChoices';
import { HaulRoute } from '@/components/hauling/HaulRoute';
import { StartField } from '@/components/hauling/StartField';
import { Page } from '@/components/layout/Page';
import { Panes } from '@/components/layout/Panes';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useShipChoice } from '@/lib/fleet/hooks';
import { useHaul } from '@/lib/hauling/useHaul';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useHeldWhileHidden } from '@/lib/hooks/useHeldWhileHidden';

export function HaulingScreen() {
  const navigation = useNavigation();
  const { twoPanes } = useFormFactor();
  const [ship, chooseShip] = useShipChoice('haul');
  const haul = useHeldWhileHidden(useHaul());
  // The contracts are read in less time than a skeleton would take to draw.
  if (!haul) return <Page title="Hauling" fill />;
  if (haul.open.length === 0 && !(twoPanes && haul.chosen.length > 0)) {
    return (
      <Page title="Hauling">
        <AddContract first />
      </Page>
    );
  }

  const setUp = (
    <ContractChoices haul={haul}>
      <AddContract />
      <Card>
        <ShipField value={ship} onChange={chooseShip} allowWholeFleet />
        <StartField haul={haul} />
        {!twoPanes && (
          <Button
            icon="git-branch-outline"
            label={haul.reached ? 'Continue the route' : 'Optimize route'}
            onPress={() => navigation.navigate('HaulRoute')}
          />
        )}
      </Card>
    </ContractChoices>
  );
  const route = <HaulRoute header={<Section title="Haul route" />} />;
  return (
    <Page title="Hauling" fill>
      <Panes left={setUp} right={twoPanes && route} />
    </Page>
  );
}
