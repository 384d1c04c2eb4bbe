import type { FaultCause, InconclusiveReason } from '@/domain/findings/finding';
import type { KnownTripCause } from '@/domain/tripCause';

export const FAULT_CHECKS: Record<FaultCause, readonly string[]> = {
  phase_loss: [
    'The fuse of the open phase. A normal voltage does not clear the supply: a turning motor feeds the open phase.',
    'The contactor pole, for burnt or worn contacts.',
    'The terminals in the cabinet and on the motor.',
    'The cable and its joints, for continuity.',
  ],
  unbalance: [
    'The three line voltages. If they are unbalanced too, suspect the supply.',
    'Move all three motor leads along by one terminal, which keeps the direction of rotation.',
    'If the deviation stays with the line, it is the supply’s. If it follows the lead, test the cable and the windings.',
  ],
  overload: [
    'The bearings, for noise, heat or drag.',
    'Silt or debris in the pump or the driven machine.',
    'The flow: a pump that delivers too much draws too much.',
    'The rated current setting, against the motor’s nameplate.',
  ],
  jam: ['Turn the shaft by hand.', 'Look for debris in the impeller or the driven machine, and for a seized bearing.'],
  long_start: [
    'Turn the shaft by hand, to rule out a blocked rotor.',
    'The voltage at the motor during a start.',
    'The length and size of the cable.',
  ],
  dry_run: [
    'The water level.',
    'The inlet and its strainer, for a blockage or an air leak.',
    'Whether the pump is primed.',
    'The coupling and the shaft.',
  ],
  undervoltage: [
    'The supply voltage, with and without load.',
    'The transformer tap.',
    'The neutral and the supply terminals, for a loose connection.',
  ],
  overvoltage: [
    'The supply voltage, with and without load.',
    'The transformer tap.',
    'The neutral, for a loose or broken connection.',
  ],
};

/** For each cause that a device reports: the finding that agrees with it, or else the checks for that cause. */
export const DEVICE_CAUSES: Record<KnownTripCause, { finding: FaultCause } | { checks: readonly string[] }> = {
  overload: { finding: 'overload' },
  jam: { finding: 'jam' },
  long_start: { finding: 'long_start' },
  dry_run: { finding: 'dry_run' },
  phase_loss: { finding: 'phase_loss' },
  current_unbalance: { finding: 'unbalance' },
  undervoltage: { finding: 'undervoltage' },
  overvoltage: { finding: 'overvoltage' },
  phase_sequence: {
    checks: ['The phase order, with a rotation tester.', 'Any recent work on the supply, the generator or the cables.'],
  },
  earth_fault: {
    checks: ['The insulation resistance of the cable and the motor.', 'The terminal box and joints, for moisture.'],
  },
  short_circuit: {
    checks: [
      'The insulation resistance between the phases, before any restart.',
      'The cable and the terminal box, for damage or arcing marks.',
    ],
  },
  too_many_starts: {
    checks: ['The pressure vessel and the level or pressure switch.', 'The non-return valve and pipes, for leaks.'],
  },
  tank_low: { checks: ['The level in the tank.', 'The level sensor and its cable.'] },
};

const RECORD_AGAIN = 'Record a live graph of a whole start and some running.';
const CLAMP_CURRENTS = 'Measure all three currents with a clamp meter, and compare them with the readings.';

export const INCONCLUSIVE_CHECKS: Record<InconclusiveReason, readonly string[]> = {
  too_few_samples: [RECORD_AGAIN],
  no_current: ['Whether the motor ran during the recording.', 'The current transformers and their wiring.'],
  silent_phase: [CLAMP_CURRENTS, 'Whether that phase has a current transformer.'],
  sensor_conflict: [CLAMP_CURRENTS, 'The current transformers, the voltage fuses and their wiring.'],
  brief_surge: ['The insulation resistance of the cable and the motor.', 'Whether the shaft turns freely by hand.'],
  incomplete_start: [RECORD_AGAIN, 'The start time, against the usual time for this machine.'],
  stall_without_onset: [
    'Whether the motor was starting or already running.',
    'Whether the shaft turns freely by hand.',
  ],
  load_rise: ['The current, against the motor’s nameplate.', 'Whether the process asked for more load at that time.'],
  load_drop: ['The water level and the inlet.', 'Whether a valve closed or the load came off at that time.'],
  light_load: FAULT_CHECKS.dry_run,
  voltage_change: [
    'The voltage, against the motor’s nameplate.',
    'Whether a large load or a transformer tap switched at that time.',
  ],
  unexplained_trip: [
    'The current and the voltage, against the motor’s nameplate.',
    'The event log, and the setting of the function that tripped.',
  ],
};
