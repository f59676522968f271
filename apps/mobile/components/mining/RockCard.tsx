import { ROCK_PRICES_DATE, ROCK_TYPES, ROCKS_VERSION } from '@companion/rules/mining';
import { auec, figure } from '@companion/shared/format';
import type { RockType } from '@companion/shared/mining';
import { useState } from 'react';
import { Fact } from '@/components/data/Fact';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { SelectField } from '@/components/forms/SelectField';
import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/db/preferences';
import { rockPreference } from '@/lib/mining/preferences';

const mineralsOf = (rock: RockType) => rock.composition.map(({ mineral }) => mineral).join(', ');
const textOf = (rock: RockType) => ({
  name: rock.name,
  also: `${rock.rarity} ${mineralsOf(rock)}`,
});

export function RockCard() {
  const [rockId, setRockId] = usePreference(rockPreference);
  const [picking, setPicking] = useState(false);
  const rock = ROCK_TYPES.find(({ id }) => id === rockId) ?? ROCK_TYPES[0]!;
  return (
    <Section title="Rock" aside={<Pill label={rock.rarity} />}>
      <Card>
        <SelectField
          label="Rock type"
          hideLabel
          icon="diamond-outline"
          value={rock.name}
          onPress={() => setPicking(true)}
        />
        {rock.composition.map(({ mineral, pct, minPct, maxPct }) => (
          <Column key={mineral} gap="xs">
            <Fact label={mineral} value={`${figure(minPct, 1)} to ${figure(maxPct, 1)}%`} />
            <ProgressBar label={`Typical share of ${mineral}`} value={pct} max={100} />
          </Column>
        ))}
        <Fact label="Value per SCU" value={`about ${auec(rock.valuePerScu)}`} tone="good" />
        <Text variant="small" tone="muted">
          An estimate from the middle of each range, before refining losses. Game {ROCKS_VERSION}{' '}
          figures from NexusApp; UEX prices of {ROCK_PRICES_DATE}.
        </Text>
      </Card>
      {picking && (
        <PickerSheet
          title="Rock type"
          searchLabel="Search rocks and minerals"
          items={ROCK_TYPES}
          textOf={textOf}
          keyOf={({ id }) => id}
          rowOf={(each) => ({
            title: each.name,
            detail: each.rarity,
            figure: `${figure(each.valuePerScu)} / SCU`,
            selected: each === rock,
          })}
          onPick={({ id }) => setRockId(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
