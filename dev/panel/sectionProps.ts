import type { Simulator } from '../simulator/simulator';

export interface SectionProps {
  simulator: Simulator;
  /** Runs `change` on the simulator, then renders the panel again. */
  applyChange: (change: (simulator: Simulator) => void) => void;
}
