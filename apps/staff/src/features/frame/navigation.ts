import { router } from 'expo-router';

/** Goes back, or to `parent` on a screen that was opened by its address. */
export const goBack = (parent: string) => (router.canGoBack() ? router.back() : router.replace(parent));

/** Opens an item of the menu from a screen that is not one, which closes and so gets to ask about typed text. */
export const leaveFor = (href: string) => (router.canDismiss() ? router.dismissTo(href) : router.replace(href));

/** Opens an item of the menu, closing whatever lies over it. */
export const goToSection = (href: string) => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href));
