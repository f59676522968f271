import { counted } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ContractList } from '@/components/hauling/ContractList';
import { Page } from '@/components/layout/Page';
import { Section } from '@/components/layout/Section';
import { SwitchedPanes } from '@/components/layout/SwitchedPanes';
import { RunList } from '@/components/runs/RunList';
import { IconButton } from '@/components/ui/Button';
import { useContracts } from '@/lib/hauling/hooks';
import { useFormFactor } from '@/lib/hooks/useFormFactor';

const LISTS = ['Contracts', 'Runs'].map((label) => ({ value: label, label }));

export function MissionsScreen() {
  const navigation = useNavigation();
  const { twoPanes } = useFormFactor();
  const [list, setList] = useState('Contracts');
  const contracts = useContracts();
  return (
    <Page
      fill
      title="Missions"
      subtitle={contracts && counted(contracts.length, 'contract')}
      actions={
        <IconButton
          icon="add"
          mode="contained-tonal"
          tone="good"
          label="Add a contract"
          onPress={() => navigation.navigate('HaulingScan')}
        />
      }
    >
      <SwitchedPanes
        label="List"
        options={LISTS}
        value={list}
        onChange={setList}
        left={
          <ContractList contracts={contracts} header={twoPanes && <Section title="Contracts" />} />
        }
        right={<RunList header={twoPanes && <Section title="Runs" />} />}
      />
    </Page>
  );
}
