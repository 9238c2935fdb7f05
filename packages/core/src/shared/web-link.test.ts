import { expect, test } from 'vitest';
import { webLink } from './web-link';

test.each([
  [' https://meet.example.com/Bees?pwd=a#b ', 'https://meet.example.com/Bees?pwd=a#b'],
  ['Http://school:8080/room', 'http://school:8080/room'],
  ['meet.example.com/bees', 'https://meet.example.com/bees'],
  ['www.example.com:8443', 'https://www.example.com:8443'],
])('%s is read as %s', (typed, link) => expect(webLink.parse(typed)).toBe(link));

test.each([
  'javascript:alert(1)',
  'javascript://example.com/%0Aalert(1)',
  'data:text/html,x',
  'file:///notes',
  'anna@example.com',
  'https://',
  'https://[',
  '//example.com',
  'https://example.com and more',
  'room 4',
])('%s is refused', (typed) => expect(webLink.safeParse(typed).error.issues[0].message).toBe('badLink'));
