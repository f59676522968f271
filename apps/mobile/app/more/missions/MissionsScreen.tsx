import { counted } from '@companion/shared/format';
import { useState } from 'react';
import { ContractList } from '@/components/hauling/ContractList';
import { Inset } from '@/components/layout/Inset';
import { Page } from '@/components/layout/Page';
import { Panes } from '@/components/layout/Panes';
import { Section } from '@/components/layout/Section';
import { RunList } from '@/components/runs/RunList';
import { IconAction } from '@/components/ui/Action';
import { Choices } from '@/components/ui/Chip';
import { useContracts } from '@/lib/hauling/hooks';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { go } from '@/lib/navigation/go';

const LISTS = ['Contracts', 'Runs'].map((label) => ({ value: label, label }));

export function MissionsScreen() {
  const { twoPanes } = useFormFactor();
  const [list, setList] = useState('Contracts');
  const contracts = useContracts();
  const shows = (wanted: string) => twoPanes || list === wanted;
  return (
    <Page
      fill
      title="Missions"
      subtitle={contracts && counted(contracts.length, 'contract')}
      actions={
        <IconAction
          icon="add"
          look="tinted"
          tone="good"
          label="Add a contract"
          onPress={() => go('HaulingScan')}
        />
      }
    >
      {!twoPanes && (
        <Inset>
          <Choices label="List" options={LISTS} value={list} onChange={setList} />
        </Inset>
      )}
      <Panes
        share={0.5}
        left={
          shows('Contracts') && (
            <ContractList
              contracts={contracts}
              header={twoPanes && <Section title="Contracts" />}
            />
          )
        }
        right={shows('Runs') && <RunList header={twoPanes && <Section title="Runs" />} />}
      />
    </Page>
  );
}
