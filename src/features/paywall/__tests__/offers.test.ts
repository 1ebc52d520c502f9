import { getYearlySaving } from '../offers';

const buildOfferings = (prices: Record<string, number>) =>
  Object.entries(prices).map(([plan, price]) => ({ plan, price }));

it('rounds the yearly saving down, so that it is never overstated', () => {
  expect(getYearlySaving(buildOfferings({ monthly: 1, yearly: 10 }))).toBe(0.16);
});

it('reports no saving when a year costs as much as twelve months', () => {
  expect(getYearlySaving(buildOfferings({ monthly: 1, yearly: 12 }))).toBeNull();
});

it('reports no saving without a monthly plan', () => {
  expect(getYearlySaving(buildOfferings({ yearly: 10 }))).toBeNull();
});
