import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'today-list', seed: 'realisticYear' },
  { name: 'today-empty' },
  { name: 'today-rescue', seed: 'realisticYear', localTime: '2027-01-14T19:00' },
];
