import * as log from '../demo/lines';

const { notice, tagged, missionId, PILOT, PILOT_ID } = log;
export const STRANGER = 'Vexlar';
const STRANGER_ID = '200000000777';
const SHOP = 'CEntityComponentShopUIProvider';
const COUNTER = 'CEntityComponentShoppingProvider';
const SPAWNED = '[CSessionManager::OnClientSpawned] Spawned!';
const HORNET = 'ANVL_Hornet_F7C_400000000009';

const disconnect = (cause) =>
  tagged(
    'Channel Disconnected',
    `cause=${cause} reason="x" remoteAddr=198.51.100.7:64000 nickname="${PILOT}" playerGEID=${PILOT_ID}`,
  );
const kill = (victim, killer, damage = 'Bullet', zone = 'OOC_Stanton_1_Hurston') =>
  tagged(
    'Actor Death',
    `CActor::Kill: '${victim}' [1] in zone '${zone}' killed by '${killer}' [2] using 'gun' [Class gun] with damage type '${damage}' from direction x: 0`,
  );
const advance = (driver, attacker, level = 2) =>
  tagged(
    'Vehicle Destruction',
    `CVehicle::OnAdvanceDestroyLevel: Vehicle '${HORNET}' [400000000009] in zone 'z' [pos x: 1, y: 2] driven by '${driver}' [0] advanced from destroy level 0 to ${level} caused by '${attacker}' [2] with 'Combat'`,
  );
const destroy = (owner, attacker) =>
  tagged(
    'Vehicle Destroyed',
    `Vehicle '${HORNET}' [400000000009] class 'ANVL_Hornet_F7C' (owner player [${owner}], driver [0]) destroyed: reason [Collision] level [0] -> [2] flags [1] killer '${attacker}' [2] authority [0]`,
  );
const eject = (actor) =>
  tagged(
    '[ActorState] Dead',
    `[ACTOR STATE][Dead] Actor '${actor}' [1] ejected from zone 'RSI_Hermes_400000000003' [3] to zone 'z' [4]`,
  );
const seat = (move, node = PILOT_ID, ship = HORNET) =>
  tagged(
    'Vehicle Control Flow',
    `CVehicleMovementBase::Driver: Local client node [${node}] ${move} control token for '${ship}' [400000000009]`,
  );
const collide = (pilot) =>
  tagged(
    'FatalCollision',
    `Fatal Collision occured for vehicle ${HORNET} [Part: body, Zone: z, PlayerPilot: ${pilot}] after hitting entity: rock`,
  );
const claim = (policy) =>
  tagged(
    'CWallet::ProcessClaimToNextStep',
    `New Insurance Claim Request - entitlementURN: urn:sc:${policy}, requestId : 1`,
  );
const context = (rules) =>
  tagged(
    'Context Establisher Done',
    `establisher="CReplicationModel" map="m" gamerules="${rules}"`,
  );
const corpse = tagged(
  'Adding non kept item [CSCActorCorpseUtils::PopulateItemPortForItemRecoveryEntitlement]',
  "Item 'helmet'",
);
const accepted = log.acceptContract('Small Haul', 1);
const ACCEPTED = 'contract: Contract accepted: Small Haul';
const loginAs = (line) => [line, kill('Newcomer', STRANGER)];
const KILLED = 'health: Killed by another player';

/** What is shown, the entries that the game writes, and then each event as `kind: text`. */
// prettier-ignore
export const EXAMPLES = [
  ['the version', ['Branch: sc-alpha-4.10.2-hotfix'], 'session: Running version 4.10.2'],
  ['the older login', loginAs(tagged('Legacy login response', '[CIG-net] User Login Success - Handle[Newcomer] - Time[1]')), KILLED],
  ['the 5.0 login', loginAs(tagged('CLoginSession', 'step 3 Fully authenticated : handle[Newcomer]')), KILLED],
  ['a connection as a login', loginAs(tagged('Expect Incoming Connection', 'nickname="Newcomer" playerGEID=5')), KILLED],
  ['a server', [log.joinServer('pub_apse2a_1_020'), '[+] [CIG] {Join PU} [0] id[1]'], 'session: Joined a server in Australia'],
  ['the universe, but not the menu', [context('SC_Frontend'), SPAWNED, context('SC_Default')], 'session: Entered the universe'],
  ['routine disconnects', [disconnect(30010), disconnect(30010), disconnect(30076)]],
  ['leaving, logged twice', [disconnect(30016), disconnect(30016)], 'session: Left the server'],
  ['an idle kick', [disconnect(30028)], 'session: Disconnected for being idle'],
  ['an unknown cause', [disconnect(41013)], 'session: Disconnected with error 41013'],
  ['a time-out', [tagged('Error Popup Opened', 'errorCode=30000')], 'session: Lost the connection to the server'],
  ['quitting', [tagged('SystemQuit', 'CSystem::Quit invoked with - cause=30016')], 'session: Quit the game'],
  ['a crash', ['Cloud Imperium Games public crash handler taking over...'], 'crash: The game crashed'],

  ['a place, once', [log.arriveAt('RR_P2_L4'), log.arriveAt('RR_P2_L4'), log.arriveAt('INVALID_LOCATION_ID')], 'location: At Checkmate'],
  ["another player's place", [log.arriveAt('RR_P2_L4', STRANGER)]],
  ['a suppressed repeat', [`[SPAM 12]${log.arriveAt('RR_HUR_L2')}`], 'location: At HUR-L2'],
  ['a route planned twice and flown', [log.setRoute('DRAK_Clipper', 'pyro3'), log.setRoute('DRAK_Clipper', 'pyro3'), log.endQuantum('DRAK_Clipper')], 'travel: Set a quantum route to Bloom', 'travel: Came out of quantum travel at Bloom'],
  ["another ship's arrival", [log.setRoute('DRAK_Clipper', 'ab_mine_7.socpak'), log.endQuantum('RSI_Mantis', 400000000002)], 'travel: Set a quantum route'],
  ['a hangar', [notice('Hangar Request Completed')], 'travel: A hangar is ready'],
  ['low fuel', [notice('Low Fuel: To refuel, land')], 'travel: Low on fuel'],
  ['boarding and leaving', [log.board('Esperia Prowler Utility'), notice(`You have left the channel 'Esperia Prowler Utility : ${PILOT}'.\n`)], 'ship: Boarded your Esperia Prowler Utility', 'ship: Left your Esperia Prowler Utility'],
  ['an untranslated ship', [log.board('@vehicle_NameCRUS_Starlifter_C2', '')], 'ship: Boarded your Crusader C2 Hercules Starlifter'],
  ["another player's ship", [log.board('Drake Corsair', STRANGER)], "ship: Boarded another player's Drake Corsair"],
  ['a chat channel', [notice(`You have joined channel '${STRANGER}'.\n`)]],
  ["the pilot's seat, on a change of ship", [...Array(3).fill([seat('requesting'), seat('releasing')]).flat(), seat('releasing', '0', 'RSI_Hermes_4'), seat('releasing', PILOT_ID, 'MISC_Prospector_400000000004')], "ship: Took the pilot's seat of an Anvil Hornet F7C", "ship: Left the pilot's seat of a MISC Prospector"],
  ['a jurisdiction', [notice("Entered People's Alliance Jurisdiction")], "zone: Entered People's Alliance jurisdiction"],
  ['monitored space', ['Entered Monitored Space', 'Monitored Space Down', 'Monitored Space Restored', 'Exited Monitored Space'].map((text) => notice(text)), 'zone: Entered monitored space', 'zone: The comm array is down', 'zone: The comm array is back', 'zone: Left monitored space'],
  ['an armistice zone, repeated', ['Entering Armistice Zone - Combat Prohibited', 'Entering Armistice Zone - Combat Prohibited', 'Leaving Armistice Zone - Caution Advised'].map((text) => notice(text)), 'zone: Entered an armistice zone', 'zone: Left the armistice zone'],
  ['private property', [notice('Entering Private Property'), notice('Leaving Private Property')], 'zone: Entered private property', 'zone: Left private property'],
  ['a restricted area', [notice('Restricted Area - Vehicles Will Be Impounded'), notice('Leaving Restricted Area')], 'zone: Entered a restricted area', 'zone: Left the restricted area'],

  ['a buy', [log.arriveAt('RR_P2_L4'), log.buy('Distilled Spirits', 128, 182_560)], 'location: At Checkmate', 'trade: Bought 128 SCU Distilled Spirits for 182,560 aUEC at Checkmate'],
  ['a sale of unknown goods', [log.sell('Moon Cheese', 5, 900)], 'trade: Sold 5 SCU of an unknown commodity for 900 aUEC'],
  ['a refused buy', [log.buy('Gold', 9, 100), log.refuse('Buying', 'InsufficentFunds')], 'trade: Buying 9 SCU Gold was refused: not enough money'],
  ['a refusal with no request', [log.refuse('Selling', 'InsuffientStock')]],
  ['a sale that hangs', [log.sell('Gold', 9, 100), 45_000, log.sell('Tin', 2, 8), log.refuse('Selling', 'WaitingForPendingResult')], 'trade: Sold 9 SCU Gold for 100 aUEC', 'trade: Selling 2 SCU Tin was refused: an earlier trade is still pending', 'trade: The sale of 9 SCU Gold hung at the kiosk'],
  ['a kiosk after a patch', [tagged('CommodityKiosk::Send', 'Sending BuyRequest')], 'trade: A trade at a kiosk could not be read. Enter it by hand.'],
  ["a kiosk's listing", [tagged('CEntityComponentCommodityUIProvider::LoadShopInventoryData::<lambda_1>::operator ()', 'AddingCommodityBox - commodityName[ResourceType.Waste]')]],
  ['an item', [log.shopRequest('grin_tractor_01', 19_175), log.shopAnswer('Success')], 'purchase: Bought Greycat tractor for 19,175 aUEC'],
  ['two items, answered in order', [log.shopRequest('a', 1), log.shopRequest('b', 2), log.shopAnswer('InsufficentFunds'), log.shopAnswer('Success')], 'purchase: Buying a was refused: not enough money', 'purchase: Bought b for 2 aUEC'],
  ['an item with no answer in time', [log.shopRequest('a', 1), 20_000, log.shopAnswer('Success')]],
  ['an item over the counter', [log.shopRequest('hotdog', 7, `${COUNTER}::SendStandardItemBuyRequest`), log.shopAnswer('Success', COUNTER)], 'purchase: Bought hotdog for 7 aUEC'],
  ['an item sold', [log.shopRequest('helmet', 500, `${SHOP}::SendShopSellRequest`), log.shopAnswer('Success')], 'purchase: Sold helmet for 500 aUEC'],
  ['rentals', [SHOP, COUNTER].flatMap((shop) => [log.shopRequest('DRAK_Cutter', 9000, `${shop}::SendRentalRequest`), log.shopAnswer('Success', shop)]), ...Array(2).fill('purchase: Rented Drake Cutter for 9,000 aUEC')],
  ['an award and its echoes', [notice('Awarded 56000 aUEC'), '   "Awarded 56000 aUEC: " [7]', tagged('UpdateNotificationItem', 'Notification "Awarded 56000 aUEC: " [7], Action: Next')], 'payout: Awarded 56,000 aUEC'],
  ['an award in German', [notice('12.500 aUEC erhalten')], 'payout: Awarded 12,500 aUEC'],
  ['transfers', [notice(`${STRANGER} has sent you:\n5000 aUEC\n`), notice(`You sent ${STRANGER}: \n7035000 aUEC\n`)], 'payout: Another player sent you 5,000 aUEC', 'purchase: Sent 7,035,000 aUEC to another player'],
  ['a fine', [notice('Fined 2000 UEC')], 'combat: Fined 2,000 aUEC'],
  ['a blueprint', [notice('Received Blueprint: Größe Armor')], 'purchase: Received a blueprint: Größe Armor'],
  ['a refinery order', [notice('A Refinery Work Order has been Completed at Levski')], 'purchase: A refinery order is ready at Levski'],
  ['several refinery orders', [notice('3 Refinery Work Orders have been Completed at Levski')], 'purchase: 3 refinery orders are ready at Levski'],

  ['a haul', [log.markStop(4, 'dropoff'), log.deliver(4, '0/8 SCU of Tin to Lorville'), log.finishStop(4, 'pickup'), log.deliver(4, '8/8 SCU of Tin to Lorville\n', 0, 'Objective Complete'), log.finishStop(4, 'dropoff', 1)], 'contract: New objective: Deliver 0/8 SCU of Tin to Lorville', 'contract: Picked up 8 SCU Tin for Lorville', 'contract: Delivered 8 SCU Tin to Lorville', 'contract: Delivered Stims'],
  ['a contract known only by its marker', [log.markStop(5, 'dropoff').replace(/<.*?>/, '<SMarkerHandler_Base::CreateMissionObjectiveMarker>'), log.endContract(5, 'Fail')], 'contract: Contract failed: Covalex haul of Stims'],
  ['a contract announced twice', [accepted, accepted], ACCEPTED],
  ['a title from a language pack', [notice('Auftrag angenommen: Small Haul <EM4>[BP]</EM4> ', missionId(1))], ACCEPTED],
  ['offers', [notice('Contract Available: A', missionId(1)), notice('Contract Shared: A')]],
  ['objectives', ['New Objective: Go', 'New Objective: Go', 'Objective Complete: Go\n', 'Objective Withdrawn: Stay'].map((text) => notice(text, missionId(1))), 'contract: New objective: Go', 'contract: Objective complete: Go', 'contract: Objective withdrawn: Stay'],
  ['one ending in three lines', [accepted, tagged('MissionEnded', 'mission_state MISSION_STATE_COMPLETED'), log.endContract(1), notice('Contract Complete: Small Haul', missionId(1))], ACCEPTED, 'contract: Contract completed: Small Haul'],
  ['an ending told by its notice first', [notice('Contract Failed: Small Haul', missionId(1)), log.endContract(1, 'Fail')], 'contract: Contract failed: Small Haul'],
  ["the ending of yesterday's contract", [log.endContract(1), notice('Contract Complete: Small Haul', missionId(1))], 'contract: Contract completed: Small Haul'],
  ['an abandoned contract', [log.endContract(1, 'Abandon')], 'contract: A contract was abandoned'],
  ["another player's ending", [log.endContract(1, 'Abandon', STRANGER)]],
  ['a bounty on a player', [log.acceptContract('Bounty Assignment: Quillon (HRT)', 1), notice('New Objective: Neutralize Quillon', missionId(1))], 'contract: Contract accepted: Bounty Assignment: the target (HRT)', 'contract: New objective: Neutralize the target'],
  ...[
    tagged('[ActorState] Corpse', `[ACTOR STATE] Player '${STRANGER}' <remote client>: Running corpsify`),
    tagged('Actor stall', `Actor stall detected, Player: ${STRANGER}, Type: downstream`),
    notice(`New Member Joined\n${STRANGER} has joined the party.\n`),
  ].map((line) => ['a handle in a title', [line, log.acceptContract(`Aid for ${STRANGER} and ${PILOT}`, 1)], 'contract: Contract accepted: Aid for a player and a player']),

  ['a death in several lines', [kill(PILOT, STRANGER, 'VehicleDestruction', HORNET), eject(PILOT), notice('Standby, Local Emergency Services Are En Route'), SPAWNED], 'health: Killed by another player aboard an Anvil Hornet F7C', 'health: Respawned'],
  ['a death aboard', [eject(STRANGER), eject(PILOT)], 'health: Died aboard an RSI Hermes'],
  ['a death on foot', [corpse, corpse, 30_000, SPAWNED], 'health: Died and respawned'],
  ["another player's body", [corpse, disconnect(30016), SPAWNED], 'session: Left the server'],
  ['kills', [kill('PU_Pilots_Criminal_400000000005', PILOT), kill(STRANGER, PILOT), kill(STRANGER, 'Quillon')], 'combat: Killed an NPC', 'combat: Killed another player'],
  ['an injury', [notice('Severe Injury Detected - Right leg - Tier 1 Treatment Required ')], 'health: Severe injury to the right leg, needing tier 1 treatment'],
  ['being downed', [notice('Incapacitated: While incapacitated, ask for help')], 'health: Incapacitated'],
  ['a medical bed', [STRANGER, PILOT].map((who) => tagged('MED BED HEAL', `Actor: ${who} (CLIENT: ${PILOT}) | -> Perform surgery event Success`)), 'health: Treated in a medical bed'],
  ['wrecks before 4.4', [advance('unknown', STRANGER), advance(STRANGER, PILOT, 1), advance(PILOT, STRANGER)], 'combat: Disabled an Anvil Hornet F7C', 'combat: Your Anvil Hornet F7C was destroyed in combat'],
  ['wrecks from 4.10', [destroy(STRANGER_ID, STRANGER), destroy('0', PILOT), destroy(PILOT_ID, STRANGER)], 'combat: Destroyed an Anvil Hornet F7C', 'combat: Your Anvil Hornet F7C was destroyed in a collision'],
  ['a collision', [collide(0), collide(1)], 'combat: Crashed an Anvil Hornet F7C'],
  ['a crime', [notice(`Crime Committed: Battery\nagainst ${STRANGER}\n`), notice('CrimeStat Rating Increased')], 'combat: Crime committed: Battery', 'combat: Your CrimeStat went up'],
  ['an impounding', [notice('Vehicle Impounded: Trespassing')], 'combat: Your ship was impounded: Trespassing'],
  ['claims, one of them retried', [claim('a'), claim('a'), claim('b')], ...Array(2).fill('claim: Filed an insurance claim')],
  ['a 5.0 claim', [tagged('Claim request sent', 'id 4')], 'claim: Filed an insurance claim'],
  ['an unknown notice', [notice(`Quantum Travel Calibration Started By ${STRANGER}`)]],
];
