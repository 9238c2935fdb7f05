import type { Section } from '../section';

export const invitations: Section = {
  name: 'invitations',
  module: 'events',
  title: () => 'invitations',
  render: () => Promise.resolve(''),
};
