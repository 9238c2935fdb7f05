import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { redirectSystemPath } from '@/app/+native-intent';

it.each([
  ['rollbook://join#a-B_1', 'join#a-B_1'],
  ['rollbook:///reset#a-B_1', 'reset#a-B_1'],
  ['https://rollbook.example.com/join#a-B_1', 'join#a-B_1'],
  ['rollbook://provider#a-B_1', 'provider#a-B_1'],
  ['rollbook://settings', 'settings'],
])('hands %s to the router with its token', (path, routed) => {
  expect(extractExpoPathFromURL([], redirectSystemPath({ path, initial: true }))).toBe(routed);
});

it("leaves the provider's answer to the screen that waits for it", () => {
  expect(redirectSystemPath({ path: 'rollbook://provider#a-B_1', initial: false })).toBe('');
});
