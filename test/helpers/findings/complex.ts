export type Complex = readonly [real: number, imaginary: number];

export const add = (a: Complex, b: Complex): Complex => [a[0] + b[0], a[1] + b[1]];
export const subtract = (a: Complex, b: Complex): Complex => [a[0] - b[0], a[1] - b[1]];
export const scale = (a: Complex, factor: number): Complex => [a[0] * factor, a[1] * factor];
export const multiply = (a: Complex, b: Complex): Complex => [a[0] * b[0] - a[1] * b[1], a[0] * b[1] + a[1] * b[0]];
export const conjugate = (a: Complex): Complex => [a[0], -a[1]];
export const getMagnitude = (a: Complex): number => Math.sqrt(a[0] ** 2 + a[1] ** 2);
export const divide = (a: Complex, b: Complex): Complex => scale(multiply(a, conjugate(b)), 1 / getMagnitude(b) ** 2);
export const invert = (a: Complex): Complex => divide([1, 0], a);
export const createPhasor = (magnitude: number, angle: number): Complex => [
  magnitude * Math.cos(angle),
  magnitude * Math.sin(angle),
];
