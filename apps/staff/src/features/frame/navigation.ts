import { router } from 'expo-router';

/** Goes back, or to `parent` on a screen that was opened by its address. */
export const goBack = (parent: string) => (router.canGoBack() ? router.back() : router.replace(parent));

/** Opens an item of the menu in place of this screen, which closes and so gets to ask about typed text. */
export const leaveFor = (href: string) => router.replace(href);

/** Opens an item of the menu as a step of its own, so that Back returns here. */
export const goToSection = (href: string) => router.navigate(href);
