import type { Section } from '../section';

export const messages: Section = {
  name: 'messages',
  module: 'chat',
  title: () => 'messages',
  render: () => Promise.resolve(''),
};
