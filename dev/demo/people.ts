export const MODERATOR = 'Marta';

/** Whom the dev panel signs in with one click. */
export const DEMO_PEOPLE = [
  { name: 'Ana', role: 'Driver' },
  { name: 'Bruno', role: 'Driver' },
  { name: 'Carla', role: 'Seller' },
  { name: 'Diego', role: 'Food truck' },
  { name: MODERATOR, role: 'Moderator' },
];

export const emailOf = (name: string): string =>
  `${name.toLowerCase().replace(/[^a-z\d]/g, '')}@example.org`;
