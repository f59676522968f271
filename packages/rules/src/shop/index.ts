export { catalogueOf, catalogueSearch, type CatalogueEntry } from './catalogue';
export { rarityOf, type Rarity } from './rarity';
