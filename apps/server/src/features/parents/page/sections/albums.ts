import type { Section } from '../section';

export const albums: Section = {
  name: 'albums',
  module: 'gallery',
  title: () => 'albums',
  render: () => Promise.resolve(''),
};
