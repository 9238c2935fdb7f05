import type { Section } from '../section';

export const invoices: Section = {
  name: 'invoices',
  module: 'billing',
  title: () => 'invoices',
  render: () => Promise.resolve(''),
};
