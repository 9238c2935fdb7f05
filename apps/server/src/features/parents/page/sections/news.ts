import type { Section } from '../section';

export const news: Section = {
  name: 'news',
  module: 'newsfeed',
  title: () => 'news',
  render: () => Promise.resolve(''),
};
