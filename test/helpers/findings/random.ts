import { createRandom } from '../../../dev/simulator/noise';

export interface Random {
  getUniform(min: number, max: number): number;
  getLogUniform(min: number, max: number): number;
  /** Mean 0, standard deviation 1. */
  getNormal(): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
}

export function createDistributions(seed: number): Random {
  const getNext = createRandom(seed);
  const getUniform = (min: number, max: number): number => min + (max - min) * getNext();
  return {
    getUniform,
    getLogUniform: (min, max) => min * (max / min) ** getNext(),
    getNormal: () => Math.sqrt(-2 * Math.log(1 - getUniform(0, 1))) * Math.cos(getUniform(0, 2 * Math.PI)),
    getBoolean: (probability) => getUniform(0, 1) < probability,
    pickItem: (items) => items[Math.floor(getUniform(0, items.length))] ?? items[0],
  };
}
