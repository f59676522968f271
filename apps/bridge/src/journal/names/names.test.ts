import { expect, test } from 'vitest';
import { contractCoded } from './contracts';
import { itemCoded } from './items';
import { destinationOf, placeOf } from './places';

test.each([
  ['RR_MIC_LEO', 'Port Tressler', 'Stanton'],
  ['RR_P6_L4', 'Dudley & Daughters', 'Pyro'],
  ['RR_JP_StantonPyro', 'Pyro Gateway', 'Stanton'],
  ['RR_JP_NyxPyro', 'Pyro Gateway', 'Nyx'],
  ['RR_JP_StantonMagnus', 'Nyx Gateway', 'Stanton'],
  ['RR_JP_NyxCastra', 'Stanton Gateway', 'Nyx'],
  ['Stanton4_NewBabbage', 'New Babbage', 'Stanton'],
  ['Nyx_Levski', 'Levski', 'Nyx'],
  ['Stanton1_HurdynMining_HDMSEdmond', 'HDMS-Edmond', 'Stanton'],
  ['Stanton4_Shubin_SM0_18', 'Shubin Mining Facility SM0-18', 'Stanton'],
  ['Stanton2b_ShubinMining_SCD1', 'Shubin Mining Facility SCD-1', 'Stanton'],
  ['Stanton4a_RayariHydro_Anvik', 'Rayari Anvik Research Outpost', 'Stanton'],
  ['Stanton2c_RayariHydro_DeakinsResearch', 'Deakins Research', 'Stanton'],
  ['Stanton2a_TerraMillsHydro_HydroFarm', 'Terra Mills HydroFarm', 'Stanton'],
  ['Stanton1_DistributionCentre_Hurston_Cassillo', 'HDPC-Cassillo', 'Stanton'],
  ['Stanton4_DistributionCentre_Covalex_S4DC05', 'Covalex Distribution Centre S4DC05', 'Stanton'],
  ['Stanton4_DistributionCentre_Astro_Plant19-02', 'Cry-Astro Processing Plant 19-02', 'Stanton'],
  ['Stanton2c_DrugLab_Jumptown', 'Jumptown', 'Stanton'],
  ['Pyro1_Outpost_col_m_scrp_otlw_001', 'Rustville', 'Pyro'],
  ['Pyro2_Outpost_col_m_scrp_indy_001', 'Sunset Mesa', 'Pyro'],
  ['Pyro4_Outpost_col_m_scrp_indy_001', "Chawla's Beach", 'Pyro'],
  ['Pyro5d_Outpost_col_xs_dpt_otlw_001', 'an outpost on Fairo', 'Pyro'],
  ['constructor', 'an unnamed place', null],
])('the place %s', (code, name, system) => expect(placeOf(code)).toEqual({ name, system }));

test.each([
  ['rs_ext_cru-leo1', 'Seraphim Station', 'Stanton'],
  ['LOC_RR_S2_L1', 'CRU-L1', 'Stanton'],
  ['OOC_Stanton_2b_Daymar', 'Daymar', 'Stanton'],
  ['ObjectContainer_Lorville_City', 'Lorville', 'Stanton'],
  ['Orison_LOC', 'Orison', 'Stanton'],
  ['Area18_City_objectContainer', 'Area 18', 'Stanton'],
  ['NewBabbage_LOC', 'New Babbage', 'Stanton'],
  ['LOC_rs_ext_stan-pyro_jp1', 'Pyro Gateway', 'Stanton'],
  ['LOC_rs_ext_stan-magnus_jp1', 'Nyx Gateway', 'Stanton'],
  ['rs_ext_pyro-stan_jp1', 'Stanton Gateway', 'Pyro'],
  ['rs_ext_nyx-pyro_jp1', 'Pyro Gateway', 'Nyx'],
  ['rs_ext_pyro3_l3', 'Patch City', 'Pyro'],
  ['rs_ext_pyro6_leo', 'Ruin Station', 'Pyro'],
  ['PartyMemberMarker_200000000777', 'a party member', null],
])('the quantum target %s', (point, name, system) => {
  expect(destinationOf(point)).toEqual({ name, system });
});

test.each(['MISSION_QT_Beacon_12', 'ObjectContainer_RestStop', 'NavPoint_Dynamic_7'])(
  'the quantum target %s is no one place',
  (point) => expect(destinationOf(point)).toBeNull(),
);

test.each([
  ['SHLD_BASL_S02_Rampart_SCItem', 'Basilisk Rampart shield generator (size 2)'],
  ['QDRV_RSI_S01_Atlas_SCItem', 'RSI Atlas quantum drive (size 1)'],
  ['COOL_QQQQ_S03_IceBox', 'Ice Box cooler (size 3)'],
  ['KLWE_LaserRepeater_S3', 'Klaus & Werner Laser Repeater (size 3)'],
  ['behr_rifle_ballistic_01_mag', 'Behring rifle ballistic magazine'],
  ['qqq_helmet_heavy_02', 'helmet heavy'],
  ['ARGO_ATLS', 'Argo ATLS'],
  ['', 'an item'],
])('the item %s', (code, name) => expect(itemCoded(code)).toBe(name));

test.each([
  ['Covalex_Hauling', 'HaulCargo_AToB_Ore_Aluminium_Small', 'Covalex haul of Aluminum', 'Aluminum'],
  ['RedWind_Hauling', 'RedWind_ProcessedFood', 'Red Wind haul of Processed Food', 'Processed Food'],
  ['Covalex_Hauling', 'HaulCargo_Waste_Scrap', 'Covalex haul of Waste and Scrap', null],
  ['HeadHunters_Generator', 'HH_Pyro_Stage1', 'Head Hunters', null],
])('a contract of %s coded %s', (generator, contract, description, commodity) => {
  expect(contractCoded(generator, contract)).toMatchObject({ description, commodity });
});
