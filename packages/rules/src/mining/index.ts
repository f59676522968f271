export {
  applyMods,
  defaultLoadoutName,
  itemsLabel,
  loadoutNamed,
  tooManyGadgets,
  type Modified,
} from './calculator';
export { CONSUMABLES, CONSUMABLES_VERSION, consumablesOf } from './consumables';
export { ROCK_PRICES_DATE, ROCK_TYPES, ROCKS_VERSION } from './rocks';
