import { PRESS_MS, type KeyName } from '@companion/shared/controls';
import { TILE_GROUPS, type TileGroup } from './groups';
import type { Tile, TileIcon } from './tile';

type Row = [label: string, icon: TileIcon, action: string, keys: KeyName[], rest?: Partial<Tile>];

const HOLD = { mode: 'hold' } as const;
const DELAYED = { pressMs: PRESS_MS.delayed };
const GUARDED = { guarded: true };

/**
 * Actions and keys as in the game's defaultProfile.xml, version 4.9. No keys means that the game
 * has no keyboard default. Guarded tiles come last, away from those that are tapped in a hurry.
 */
// prettier-ignore
const ROWS: Record<TileGroup, Record<string, Row>> = {
  power: {
    'flight-ready': ['Flight ready', 'rocket', 'spaceship_general/v_flightready', ['ralt', 'r']],
    'all-power': ['All power', 'power', 'spaceship_power/v_power_toggle', ['u']],
    engines: ['Engines', 'flame', 'spaceship_power/v_power_toggle_thrusters', ['i']],
    shields: ['Shields', 'shield', 'spaceship_power/v_power_toggle_shields', ['o']],
    weapons: ['Weapons', 'flash', 'spaceship_power/v_power_toggle_weapons', ['p']],
    'reset-power': ['Reset power', 'refresh', 'spaceship_power/v_engineering_assignment_reset', ['f8']],
  },
  flight: {
    'master-mode': ['SCM / NAV', 'swap-horizontal', 'spaceship_movement/v_master_mode_cycle_long', ['b'], DELAYED],
    cruise: ['Cruise', 'speedometer', 'spaceship_movement/v_ifcs_throttle_swap_mode', ['lalt', 'c']],
    decouple: ['Decouple', 'unlink', 'spaceship_movement/v_ifcs_vector_decoupling_toggle', ['c']],
    boost: ['Boost', 'play-forward', 'spaceship_movement/v_afterburner', ['lshift'], HOLD],
    'space-brake': ['Space brake', 'hand-left', 'spaceship_movement/v_space_brake', ['x'], HOLD],
    quantum: ['Quantum', 'planet', 'spaceship_quantum/v_toggle_qdrive_engagement', [], DELAYED],
  },
  landing: {
    'landing-gear': ['Landing gear', 'download', 'spaceship_movement/v_toggle_landing_system', ['n']],
    'request-landing': ['Request landing', 'headset', 'spaceship_movement/v_atc_request', ['lalt', 'n']],
    'auto-land': ['Auto land', 'navigate-circle', 'spaceship_movement/v_autoland', ['n'], DELAYED],
    vtol: ['VTOL', 'swap-vertical', 'spaceship_movement/v_vtol_toggle', ['k']],
    lights: ['Lights', 'flashlight', 'lights_controller/v_lights', ['l']],
    'request-cargo': ['Request loading', 'cube', 'spaceship_movement/v_atc_loading_area_request', ['ralt', 'n']],
  },
  targeting: {
    'target-in-view': ['Target in view', 'locate', 'spaceship_targeting_advanced/v_target_cycle_in_view_fwd', ['t']],
    'next-hostile': ['Next hostile', 'skull', 'spaceship_targeting_advanced/v_target_cycle_hostile_fwd', ['5']],
    'next-attacker': ['Next attacker', 'alert-circle', 'spaceship_targeting_advanced/v_target_cycle_attacker_fwd', ['4']],
    'sub-target': ['Sub-target', 'aperture', 'spaceship_targeting_advanced/v_target_cycle_subitem_fwd', ['r']],
    'drop-target': ['Drop target', 'close-circle', 'spaceship_targeting/v_target_unlock', ['lalt', 't']],
    'radar-ping': ['Radar ping', 'radio', 'spaceship_radar/v_invoke_ping', ['tab'], HOLD],
  },
  defence: {
    decoy: ['Decoy', 'sparkles', 'spaceship_defensive/v_weapon_countermeasure_decoy_launch', ['h']],
    noise: ['Noise', 'cloud', 'spaceship_defensive/v_weapon_countermeasure_noise_launch', ['j']],
    'shield-power': ['Power to shields', 'shield-half', 'spaceship_power/v_engineering_assignment_shields_increase', ['f7']],
    jettison: ['Jettison cargo', 'trash', 'spaceship_mining/v_jettison_volatile_cargo', ['lalt', 'j'], GUARDED],
    eject: ['Eject', 'push', 'seat_general/v_eject', ['ralt', 'y'], GUARDED],
    'self-destruct': ['Self-destruct', 'nuclear', 'spaceship_general/v_self_destruct', ['backspace'], { ...GUARDED, pressMs: PRESS_MS.medium }],
  },
  systems: {
    'scan-mode': ['Scan mode', 'scan', 'seat_general/v_toggle_scan_mode', ['v']],
    'mining-mode': ['Mining mode', 'diamond', 'seat_general/v_toggle_mining_mode', ['m']],
    starmap: ['Starmap', 'map', 'spaceship_hud/v_starmap', ['f2']],
    mobiglas: ['mobiGlas', 'watch', 'spaceship_hud/mobiglas', ['f1']],
    'night-vision': ['Night vision', 'eye', 'seat_general/v_light_amplification_toggle', ['ralt', 'l']],
    doors: ['Doors', 'enter', 'spaceship_general/v_toggle_all_doors', []],
  },
  custom: {},
};

export const BUILT_INS: readonly { action: string; tile: Tile }[] = TILE_GROUPS.flatMap((group) =>
  Object.entries(ROWS[group]).map(([id, [label, icon, action, keys, rest]], order) => ({
    action,
    tile: {
      id,
      label,
      icon,
      keys,
      group,
      order,
      mode: 'tap',
      pressMs: PRESS_MS.short,
      doubleTap: false,
      guarded: false,
      hidden: false,
      builtIn: true,
      ...rest,
    },
  })),
);

/**
 * Every tile of a player who has stored these. Only added and changed tiles are stored, so a later
 * release can add a built-in tile or follow a game patch without a migration.
 */
export function withBuiltIns(stored: readonly Tile[]): Tile[] {
  const changed = new Set(stored.map(({ id }) => id));
  return [...BUILT_INS.map(({ tile }) => tile).filter(({ id }) => !changed.has(id)), ...stored];
}
