// Thresholds that several rules share. `_PU` is a multiple of the rated current.

/** A motor that turns under load has a power factor above this. */
export const LOADED_POWER_FACTOR = 0.7;
/** A motor with a locked rotor, or with no load, has a power factor below this. */
export const LOW_POWER_FACTOR = 0.58;
/** Above the overload range of 1.1 to 2, with a margin for sensor gain. */
export const STALL_CURRENT_PU = 2.5;
/** A motor below this current is lightly loaded. */
export const LIGHT_LOAD_CURRENT_PU = 0.55;
/** A locked rotor draws three similar currents; a short circuit or a transformer inrush usually does not. */
export const MAX_STALL_UNBALANCE_PCT = 25;
/** A current that stays constant for longer than this is a running current: a locked rotor would have tripped. */
export const MAX_STALL_DURATION_S = 45;
