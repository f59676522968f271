import { runFigures, type Run } from '@companion/rules/ledger';
import { figure, scu, signed } from '@companion/shared/format';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { gainTone } from '@/lib/runs/wording';

export function RunTiles({ run, aboardScu }: { run: Run; aboardScu: number }) {
  const { planned, real, aheadOfPlan, cash } = runFigures(run);
  const offPlan = Math.round(aheadOfPlan) !== 0;
  return (
    <FigureTiles>
      <FigureTile
        label="Real profit"
        value={signed(real)}
        icon="trending-up-outline"
        tone={gainTone(real)}
        note={offPlan ? `${signed(aheadOfPlan)} against plan` : 'On what is sold'}
      />
      <FigureTile
        label="Planned"
        value={signed(planned)}
        icon="flag-outline"
        tone="info"
        note="Without deferred legs"
      />
      <FigureTile
        label="Cash"
        value={cash === null ? 'Unlimited' : figure(cash)}
        icon="wallet-outline"
        tone={cash !== null && cash < 0 ? 'bad' : 'neutral'}
      />
      <FigureTile label="Aboard" value={scu(aboardScu)} icon="cube-outline" tone="neutral" />
    </FigureTiles>
  );
}
