import type { SampleValues } from '@/domain/measurement';

import type { DeviceConfig } from './deviceConfig';
import { measureSample, type MotorCondition } from './motorModel';

export type Sampler = (timeMs: number) => SampleValues;

/** The motor's conditions over time. Samples are computed from them on demand, so none is stored. */
export class MotorTimeline {
  /** Newest first. */
  private conditions: [MotorCondition, ...MotorCondition[]];

  /** The motor is stopped and healthy before the first change. */
  constructor(private readonly config: DeviceConfig) {
    this.conditions = [{ fromMs: -Infinity, startedAtMs: null, fault: null, faultAtMs: -Infinity }];
  }

  get condition(): MotorCondition {
    return this.conditions[0];
  }

  change(fromMs: number, changes: Partial<MotorCondition>): this {
    this.conditions = [{ ...this.condition, ...changes, fromMs }, ...this.conditions];
    return this;
  }

  /** Discards the conditions that ended before `timeMs`. */
  discardBefore(timeMs: number): void {
    const oldestIndex = this.conditions.findIndex(({ fromMs }) => fromMs <= timeMs);
    if (oldestIndex !== -1) this.conditions = [this.condition, ...this.conditions.slice(1, oldestIndex + 1)];
  }

  /** Returns a sampler that later changes do not affect. */
  createSampler(): Sampler {
    const { conditions, config } = this;
    return (timeMs) =>
      measureSample(config, conditions.find(({ fromMs }) => fromMs <= timeMs) ?? conditions[0], timeMs);
  }
}
