import { draftFromContract, draftFromLog, pairWithScans } from '@companion/rules/contract-text';
import { isOpenContract } from '@companion/rules/hauling';
import type { ContractEntry, ContractSource } from '@companion/shared/contracts';
import type { ContractDraft } from '@companion/shared/scan';
import { useRecordsMutation, useRecordsQuery } from '@/lib/db/records';
import { drafts } from '@/lib/db/tables/drafts';
import { removeWithUndo } from '@/lib/feedback/removal';
import { addContract, CONTRACT_TABLES } from '@/lib/hauling/contracts';
import { useContracts } from '@/lib/hauling/hooks';
import { listWaitingHauls, setWaiting } from './loggedHauls';
import { useGazetteer } from './names';

const DRAFTS = { tables: [drafts] };

export interface LoggedDraft {
  mission: string;
  draft: ContractDraft;
}

export const useWaitingHauls = () =>
  useRecordsQuery({ ...DRAFTS, key: ['drafts'], read: listWaitingHauls }).data;

/** Accepted hauls that wait for review, less any that were saved before the log told of them. */
export function useLoggedDrafts(): LoggedDraft[] | undefined {
  const hauls = useWaitingHauls();
  const contracts = useContracts();
  const gazetteer = useGazetteer();
  if (!hauls || !contracts) return undefined;
  const logged = hauls.map(({ mission, title, haul }) => ({
    mission,
    draft: draftFromLog(title, haul, gazetteer),
  }));
  const unlogged = contracts
    .filter((contract) => !contract.mission && isOpenContract(contract))
    .map((contract) => ({ draft: draftFromContract(contract) }));
  const saved = pairWithScans(logged, unlogged);
  return logged.filter((one) => !saved.has(one));
}

/** Saves a reviewed contract, and in the same step ends the wait of its draft from the log. */
export function useConfirmContract() {
  const save = useRecordsMutation({ tables: [drafts, ...CONTRACT_TABLES] });
  return async (entry: ContractEntry, source: ContractSource, mission: string | null = null) => {
    const { ok } = await save(async (sql) => {
      await addContract(sql, entry, source, mission);
      if (mission) await setWaiting(sql, mission, false);
    });
    return ok;
  };
}

export function useDiscardDraft() {
  const save = useRecordsMutation(DRAFTS);
  return (mission: string) =>
    removeWithUndo('Draft discarded', async () => {
      const { ok } = await save((sql) => setWaiting(sql, mission, false));
      return ok && (() => save((sql) => setWaiting(sql, mission, true)));
    });
}
