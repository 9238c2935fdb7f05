/** Leaves the app for the provider's page. Its answer comes back to `/provider`, so there is none here. */
export const visitProvider = (url: string): Promise<string | undefined> =>
  Promise.resolve(void window.location.assign(url));
