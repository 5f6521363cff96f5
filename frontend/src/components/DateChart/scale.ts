import type { Day } from '@evcek/core';

const ROUND_STEPS = [1, 2, 5];
const BANDS = 4;
/** The axis spans at least this part of the highest value, so that a wobble is not drawn as a crash. */
const LEAST_SPAN = 0.02;
const ONE_LIRA = 100;

/** Round amounts, lowest first, that take in every level. */
export function axisTicks(levels: readonly number[]): number[] {
  const [lowest, highest] = [Math.min(...levels), Math.max(...levels)];
  const span = Math.max(highest - lowest, highest * LEAST_SPAN, BANDS * ONE_LIRA);
  const bottom = Math.max(0, (lowest + highest - span) / 2);
  const magnitude = 10 ** Math.floor(Math.log10(span / BANDS));
  const step = magnitude * (ROUND_STEPS.find(round => round * magnitude * BANDS >= span) ?? 10);
  const first = Math.floor(bottom / step);
  const length = Math.ceil((bottom + span) / step) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * step);
}

/** Where each number lies between the ends, from 0 to 1. With no room between them, the middle. */
export function placesBetween(numbers: readonly number[], ends: readonly number[]): number[] {
  const [start, end] = [Math.min(...ends), Math.max(...ends)];
  return numbers.map(number => (end === start ? 0.5 : (number - start) / (end - start)));
}

export function placesByDate(days: readonly Day[]): number[] {
  const times = days.map(day => Date.parse(day));
  return placesBetween(times, times);
}

/** Of two that are as near, the later. */
export function nearestIndex(places: readonly number[], target: number): number {
  const distances = places.map(place => Math.abs(place - target));
  return distances.lastIndexOf(Math.min(...distances));
}
