import { commodityCalled } from './commodities';
import { spacedOut } from './words';

/** What a contract's codes tell, where no notice gives its title. */
export interface ContractCodes {
  isHaul: boolean;
  /** Null also when the codes name several. */
  commodity: string | null;
  /** In plain words: "Covalex haul of Quartz". */
  description: string;
}

/** `generator` is like `Covalex_Hauling`, and `contract` like `HaulCargo_AToB_Ore_Quartz_Small`. */
export function contractCoded(generator: string, contract: string): ContractCodes {
  const isHaul = /Haul(?:ing|Cargo)/i.test(`${generator} ${contract}`);
  if (!isHaul) {
    const description = spacedOut(generator.replace(/_?(?:Contract)?Generator/i, ''));
    return { isHaul, commodity: null, description };
  }
  const goods = [...new Set(contract.split('_').flatMap((word) => commodityCalled(word) ?? []))];
  const client = spacedOut(generator.split('_')[0]!);
  return {
    isHaul,
    commodity: goods.length === 1 && !contract.includes('Mixed') ? goods[0]! : null,
    description: `${client} haul${goods.length > 0 ? ` of ${goods.join(' and ')}` : ''}`,
  };
}
